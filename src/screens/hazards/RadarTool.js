import { useEffect } from 'react';
import { bboxOf, growBbox } from '../../../domain/geo.js';
import { IconButton, Sheet, useNow } from '../../components/index.js';
import { useAppStore, useServices } from '../../context/services.js';
import { useText } from '../../context/text.js';
import { siteOf } from '../../services/hazards/focus.js';
import { frameAt } from '../../services/hazards/radarLayer.js';
import { Credit } from './Credit.js';
import { StaleTag } from './DataAge.js';
import { FeedAbsence, FeedTrouble } from './FeedState.js';
import { RadarLegend } from './RadarLegend.js';
import { RadarPlayer } from './RadarPlayer.js';
import { useFeed } from './useFeed.js';

const OVERVIEW_M = 25_000;

export function RadarTool() {
  const { t, format } = useText();
  const services = useServices();
  const { map, hazardView } = services;
  const now = useNow();
  const feed = useFeed('radar');
  const { frames, legend } = feed;
  const frame = frameAt(
    frames,
    useAppStore('hazardView', (view) => view.radarTime),
  );

  useEffect(() => {
    map.getState().setLayer('radar', true);
    return () => hazardView.setState({ radarTime: null });
  }, [map, hazardView]);

  const show = (next) =>
    hazardView.setState({ radarTime: next === frames.at(-1) ? null : next?.time });
  const zoomOut = () => map.getState().fit(growBbox(bboxOf([siteOf(services)]), OVERVIEW_M));

  return (
    <Sheet
      title={t('hazards.layer.radar')}
      subtitle={frame && `${format.time(frame.time)} · ${format.age(frame.time, now)}`}
      actions={
        frame && (
          <>
            <StaleTag layer="radar" time={feed.time} />
            <IconButton icon="scan-outline" label={t('radar.overview')} onPress={zoomOut} />
          </>
        )
      }
      onClose={map.getState().closeTool}
    >
      {frame ? (
        <>
          <FeedTrouble feed={feed} />
          {frames.length > 1 && <RadarPlayer frames={frames} frame={frame} onShow={show} />}
          {legend && <RadarLegend legend={legend} />}
          <Credit credit={feed.data.credit} />
        </>
      ) : (
        <FeedAbsence feed={feed} />
      )}
    </Sheet>
  );
}
