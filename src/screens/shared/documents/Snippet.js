import { Caption, Text } from '../../../components/index.js';

/** A passage with its hits marked. `children` go before it. */
export function Snippet({ runs = [], children, ...props }) {
  return (
    <Caption numberOfLines={2} {...props}>
      {children}
      {runs.map(({ text, hit }, index) => (
        <Text key={index} variant={hit ? 'label' : 'caption'} tone={hit ? 'warning' : 'muted'}>
          {` ${text}`.replace(/ …$/, '\u00a0…')}
        </Text>
      ))}
    </Caption>
  );
}
