import { Caption, Text } from '../../../components/index.js';

/** A passage with its hits marked. The `lead` says where it is. */
export function Snippet({ runs = [], lead, leadTone, ...props }) {
  return (
    <Caption numberOfLines={2} {...props}>
      <Text variant="label" tone={leadTone}>
        {runs.length ? `${lead}:` : lead}
      </Text>
      {runs.map(({ text, hit }, index) => (
        <Text key={index} variant={hit ? 'label' : 'caption'} tone={hit ? 'warning' : 'muted'}>
          {` ${text}`.replace(/ …$/, '\u00a0…')}
        </Text>
      ))}
    </Caption>
  );
}
