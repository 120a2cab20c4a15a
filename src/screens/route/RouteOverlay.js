import { useIsFocused } from '@react-navigation/native';
import { use, useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Banner,
  space,
  target,
  Touchable,
  useBannersBelow,
  useDialogs,
  widths,
} from '../../components/index.js';
import { useAppearance } from '../../context/appearance.js';
import {
  useCamera,
  useGuidance,
  useGuidanceActions,
  useNight,
  useText,
  useToolActions,
  useTools,
} from '../../context/stores.js';
import { pinLayer } from '../../services/map/selectionLayer.js';
import { routeLayer } from '../../services/route/routeLayer.js';
import { topTool } from '../../stores/map/tools.js';
import { TopArea } from '../shared/map/MapTop.js';
import { useMapLayer } from '../shared/map/useMapLayer.js';
import { useMapMargins } from '../shared/map/useMapMargins.js';
import { GuidanceBanner } from './GuidanceBanner.js';
import { HazardWarnings } from './HazardWarnings.js';

/** Keeps the next maneuver in sight under other sheets, and leads back to the full guidance. */
function GuidanceStrip() {
  const { t } = useText();
  const { wide } = useAppearance();
  const { left, right } = useMapMargins();
  const cover = useCamera((map) => map.cover);
  const { controlsBottom } = use(TopArea);
  const { openTool } = useToolActions();
  // Opening the guidance would close that tool, and with it whatever was typed or drawn there.
  const inOtherTool = useTools(({ tool }) => Boolean(tool) && tool.name !== 'navigate');
  const besidePanel = {
    left: Math.max(cover.left + space.gap, widths.panel + 2 * space.lg),
    right: right + target.main + space.sm,
    bottom: cover.bottom,
  };
  const banner = <GuidanceBanner compact />;
  const content = (
    <>
      {inOtherTool ? (
        banner
      ) : (
        <Touchable label={t('route.backToGuidance')} onPress={() => openTool('navigate')}>
          {banner}
        </Touchable>
      )}
      <HazardWarnings />
    </>
  );
  return wide ? (
    <View style={[styles.strip, styles.wide, besidePanel]}>{content}</View>
  ) : (
    <Banner name="guidance" below={controlsBottom} style={[styles.strip, { left, right }]}>
      {content}
    </Banner>
  );
}

/** The navigation sheet shows the next turn in the top bar's place. Other banners stay below it. */
function FullGuidanceEdge() {
  useBannersBelow('guidance', use(TopArea).controlsBottom);
  return null;
}

export function RouteOverlay() {
  const { t } = useText();
  const { toast } = useDialogs();
  const { status, route, progress, from, to, incidentId } = useGuidance();
  const { end } = useGuidanceActions();
  const night = useNight();
  const focused = useIsFocused();
  const toolOpen = useTools(({ tool }) => tool?.name === 'navigate');
  const toolShown = useTools((map) => topTool(map)?.name === 'navigate');

  const line = useMemo(
    () => from && routeLayer({ route, progress, from, to }, night),
    [route, progress, from, to, night],
  );
  const pin = useMemo(() => to && pinLayer('route-goal', to), [to]);
  useMapLayer('route', 'route', line);
  useMapLayer('route-goal', 'selection', incidentId && !to.candidate ? null : pin);

  const arrivedUnseen = status === 'arrived' && !toolOpen;
  useEffect(() => {
    if (!arrivedUnseen) return;
    toast(t('route.arrived'));
    end();
  }, [arrivedUnseen, end, t, toast]);

  if (!from || status === 'arrived' || !focused) return null;
  return toolShown ? <FullGuidanceEdge /> : <GuidanceStrip />;
}

const styles = StyleSheet.create({
  strip: { position: 'absolute', gap: space.sm, pointerEvents: 'box-none' },
  wide: { flexDirection: 'column-reverse' },
});
