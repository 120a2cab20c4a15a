import { memo, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { Boundary, Hideable, SheetCover, useBackButton } from '../../components/index.js';
import { useToolActions, useTools } from '../../context/stores.js';
import { BrokenTool } from '../shared/fallbacks.js';
import { ToolKey, ToolShown } from '../shared/map/toolHooks.js';
import { TOOLS } from './tools.js';

const Tool = memo(function Tool({ name, params }) {
  const { Sheet } = TOOLS[name];
  return (
    <Boundary name={`the ${name} tool`} Fallback={BrokenTool}>
      <Sheet {...params} />
    </Boundary>
  );
});

function ToolLayer({ tool, shown, top, onCover }) {
  const area = useMemo(() => ({ top, report: shown ? onCover : null }), [top, shown, onCover]);
  return (
    <Hideable hidden={!shown} style={[StyleSheet.absoluteFill, styles.layer]}>
      <ToolShown value={shown}>
        <SheetCover value={area}>
          <ToolKey value={tool.key}>
            <Tool name={tool.name} params={tool.params} />
          </ToolKey>
        </SheetCover>
      </ToolShown>
    </Hideable>
  );
}

/** Stands before the tools, so that one that guards its form gets the back button first. */
function CloseOnBack() {
  useBackButton(true, useToolActions().closeTool);
  return null;
}

/** Shows the topmost tool, and keeps those under it mounted. `top` is where the top bar ends. */
export function ToolHost({ top, onCover }) {
  const tool = useTools((map) => map.tool);
  const peeks = useTools((map) => map.peeks);
  const open = [tool, ...peeks].filter((one) => TOOLS[one?.name]);
  return (
    <>
      {open.length > 0 && <CloseOnBack />}
      {open.map((one) => (
        <ToolLayer
          key={one.key}
          tool={one}
          shown={one === open.at(-1)}
          top={top}
          onCover={onCover}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({ layer: { pointerEvents: 'box-none' } });
