import { act, render, renderHook } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { BannerStack, useBannersBelow } from '../../src/components/Banner.js';
import { Toast } from '../../src/components/dialogs/Toast.js';
import { target } from '../../src/components/theme.js';
import { useLoaded } from '../../src/components/useLoaded.js';

jest.mock('../../src/context/stores.js', () => ({ useText: () => ({ t: (key) => key }) }));

const UrgentNote = ({ edge }) => useBannersBelow('urgent', edge);

test('a toast leaves a banner’s buttons free, though a sheet reaches up to them', () => {
  const edge = 260;
  const room = Dimensions.get('window').height - edge;
  const { toJSON } = render(
    <SafeAreaInsetsContext value={{ top: 0, bottom: 0 }}>
      <BannerStack>
        <UrgentNote edge={edge} />
        <Toast message="Moved" cover={{ bottom: room }} onUndo={jest.fn()} onGone={jest.fn()} />
      </BannerStack>
    </SafeAreaInsetsContext>,
  );
  expect(StyleSheet.flatten(toJSON().props.style).bottom + target.main).toBeLessThan(room);
});

test('a row keeps its passage while that loads again, but never shows another row’s', async () => {
  const pending = () => new Promise(() => {});
  const { result, rerender } = renderHook(({ load, id }) => useLoaded(load, { keepLast: id }), {
    initialProps: { load: async () => 'Solvent store', id: 'depot' },
  });
  await act(async () => {});
  rerender({ load: pending, id: 'depot' });
  expect(result.current.value).toBe('Solvent store');
  rerender({ load: pending, id: 'school' });
  expect(result.current.value).toBeUndefined();
});
