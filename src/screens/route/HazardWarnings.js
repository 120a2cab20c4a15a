import { floating, Notice } from '../../components/index.js';
import { useGuidance, useText } from '../../context/stores.js';
import { shownWarning } from '../../services/route/wording.js';

const ICONS = { danger: 'warning', plume: 'cloud', closure: 'remove-circle' };

export function HazardWarnings() {
  const text = useText();
  const warnings = useGuidance((guidance) => guidance.warnings);
  return warnings.map((warning) => (
    <Notice
      key={warning.kind}
      tone="danger"
      icon={ICONS[warning.kind]}
      message={shownWarning(text, warning)}
      style={floating}
    />
  ));
}
