import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { memo, useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Boundary, space, useBannerEdge, useToastsClearOf } from '../../components/index.js';
import { useAppearance } from '../../context/appearance.js';
import { useCameraActions, useMapLookActions, useNight, useTools } from '../../context/stores.js';
import { topTool } from '../../stores/map/tools.js';
import { BrokenBanner } from '../shared/fallbacks.js';
import { TopArea } from '../shared/map/MapTop.js';
import { useBaseMap } from '../shared/map/useBaseMap.js';
import { useMapMargins } from '../shared/map/useMapMargins.js';
import { BottomBar } from './controls/BottomBar.js';
import { MapButtons } from './controls/MapButtons.js';
import { ScaleBar } from './controls/ScaleBar.js';
import { TopBar } from './controls/TopBar.js';
import { useLayerParts } from './layers.js';
import { MapCanvas } from './MapCanvas.js';
import { ToolHost } from './ToolHost.js';

/** All that is drawn on the map whichever tool is open. One that fails takes no other with it. */
const Overlays = memo(function Overlays() {
  return useLayerParts('Overlay').map(([name, Overlay]) => (
    <Boundary key={name} name={`the ${name} layer`} Fallback={BrokenBanner}>
      <Overlay />
    </Boundary>
  ));
});

export function MapScreen() {
  const { resize, setCover } = useCameraActions();
  const { setBaseMap } = useMapLookActions();
  const { wide, low } = useAppearance();
  const margins = useMapMargins();
  const focused = useIsFocused();
  const baseMap = useBaseMap();
  const night = useNight();
  const toolOpen = useTools((map) => Boolean(topTool(map)));

  const [topBarHeight, setTopBarHeight] = useState(0);
  const [bottomBarHeight, setBottomBarHeight] = useState(0);
  const [toolTop, setToolTop] = useState(null);
  const [sheet, setSheet] = useState(null);

  // On a phone held sideways, a side panel also takes the search bar's room.
  const searchYields = wide && low && toolOpen;
  const barBottom = margins.top + (searchYields || sheet?.hidesBar ? -space.sm : topBarHeight);
  const controlsBottom = toolTop?.bottom ?? barBottom;
  const roomy = Boolean(sheet?.roomy);
  const topArea = useMemo(
    () => ({ barBottom, controlsBottom, roomy, report: setToolTop }),
    [barBottom, controlsBottom, roomy],
  );
  const top = Math.max(controlsBottom, useBannerEdge('guidance'), useBannerEdge('briefAlarm'));
  const left = sheet?.left ?? 0;
  const bottom = toolOpen ? (sheet?.bottom ?? 0) : margins.bottom + bottomBarHeight;
  // On a wide screen the bars keep to the left, and leave the map its whole height.
  const [coverTop, coverBottom] = wide ? [margins.top, margins.bottom] : [top, bottom];
  const corner = {
    left: Math.max(left + space.gap, margins.left),
    bottom: Math.max(bottom + space.xs, margins.bottom),
  };

  useToastsClearOf(focused ? sheet : null);
  useEffect(() => setBaseMap(baseMap.status), [setBaseMap, baseMap.status]);
  useEffect(
    () => setCover({ top: coverTop, bottom: coverBottom, left }),
    [setCover, coverTop, coverBottom, left],
  );

  return (
    <View style={styles.screen} onLayout={(event) => resize(event.nativeEvent.layout)}>
      {focused && <StatusBar style={night ? 'light' : 'dark'} />}
      <MapCanvas {...baseMap.viewProps} credits={corner} />
      <ScaleBar {...corner} />
      <TopArea value={topArea}>
        <Overlays />
        {!toolOpen && <BottomBar onHeight={setBottomBarHeight} />}
        {(wide || !sheet?.whole) && <MapButtons />}
        {!toolTop?.replace && !sheet?.whole && !sheet?.hidesBar && (
          <TopBar
            withSearch={!searchYields}
            baseMap={baseMap}
            toolOpen={toolOpen}
            onHeight={setTopBarHeight}
          />
        )}
        <ToolHost top={top} onCover={setSheet} />
      </TopArea>
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, overflow: 'hidden' } });
