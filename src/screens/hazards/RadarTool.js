import { useEffect } from 'react';
import { bboxOf, growBbox } from '../../../domain/geo.js';
import { IconButton, Sheet, useNow } from '../../components/index.js';
import {
  useCameraActions,
  useHazardView,
  useHazardViewActions,
  useLayerSwitchActions,
  useText,
  useToolActions,
} from '../../context/stores.js';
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
  const { currentSite, setRadarTime } = useHazardViewActions();
  const layerSwitchActions = useLayerSwitchActions();
  const cameraActions = useCameraActions();
  const toolActions = useToolActions();
  const now = useNow();
  const feed = useFeed('radar');
  const { frames, legend } = feed;
  const frame = frameAt(
    frames,
    useHazardView((view) => view.radarTime),
  );

  useEffect(() => {
    layerSwitchActions.setLayer('radar', true);
    return () => setRadarTime(null);
  }, [layerSwitchActions, setRadarTime]);

  const chooseFrame = (next) => setRadarTime(next === frames.at(-1) ? null : next?.time);
  const zoomOut = () => cameraActions.fit(growBbox(bboxOf([currentSite()]), OVERVIEW_M));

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
      onClose={toolActions.closeTool}
    >
      {frame ? (
        <>
          <FeedTrouble feed={feed} />
          {frames.length > 1 && <RadarPlayer frames={frames} frame={frame} onShow={chooseFrame} />}
          {legend && <RadarLegend legend={legend} />}
          <Credit credit={feed.data.credit} />
        </>
      ) : (
        <FeedAbsence feed={feed} />
      )}
    </Sheet>
  );
}
