import { fitsOnDevice, zoomThatFits } from '../../../../domain/regions/tilePacks.js';
import { Button, Notice } from '../../../components/index.js';
import { useText } from '../../../context/text.js';

/** Says why an area cannot be saved, and offers the zoom at which it would fit. */
export function LimitNotice({ area, companions, onZoom }) {
  const { t } = useText();
  const zoom = zoomThatFits(area, companions);
  return (
    <Notice
      tone="danger"
      message={t(
        fitsOnDevice([area]) ? 'regions.editor.tooLargeTogether' : 'regions.editor.tooLarge',
      )}
    >
      {zoom !== null && (
        <Button label={t('regions.editor.useZoom', { zoom })} onPress={() => onZoom(zoom)} />
      )}
    </Notice>
  );
}
