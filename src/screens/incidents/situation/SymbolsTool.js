import { useState } from 'react';
import { useDrafting, useText } from '../../../context/stores.js';
import { Sign } from '../../shared/Sign.js';
import { NeedsIncident } from '../NeedsIncident.js';
import { AtSpot } from './Ghost.js';
import { SignPalette } from './SignPalette.js';
import { Workbench } from './Workbench.js';

// Large enough to show around a gloved finger.
const CARRIED_SIZE = 96;

export function SymbolsTool() {
  const { t } = useText();
  const placing = useDrafting(({ sign }) => sign !== null);
  const [carried, setCarried] = useState(null);
  return (
    <NeedsIncident tool="symbols">
      <Workbench hint={t(placing ? 'symbols.hintChosen' : 'symbols.hint')}>
        <SignPalette onCarry={setCarried} />
      </Workbench>
      {carried && (
        <AtSpot x={carried.x} y={carried.y}>
          <Sign code={carried.code} size={CARRIED_SIZE} />
        </AtSpot>
      )}
    </NeedsIncident>
  );
}
