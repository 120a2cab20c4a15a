import { Button, ButtonRow, Notice } from '../../../../components/index.js';
import { useText } from '../../../../context/stores.js';

function answersTo({ question, missing: [field] }, corrections) {
  if (question.code === 'list_swapped') {
    return { swapThem: () => corrections.swap(true), keepThem: () => corrections.swap(false) };
  }
  if (question.code === 'list_needs_projection')
    return { chooseProjection: corrections.projection };
  if (question.code === 'list_needs_sheet') return { chooseSheet: corrections.sheet };
  if (question.code === 'list_needs_flow_unit') return { chooseFlowUnit: corrections.flowUnit };
  if (field === 'kind')
    return { oneKind: corrections.oneKind, chooseColumn: () => corrections.column(field) };
  return { chooseColumn: () => corrections.field(field === 'name' ? field : 'position') };
}

/** What the importer will not guess, with the ways to answer it. */
export function OpenQuestion({ plan, corrections }) {
  const { t, format } = useText();
  const columns = plan.missing.map((field) => t(`lists.field.${field}`)).join(', ');
  const { code, details } = plan.question;
  return (
    <Notice message={format.error({ code, details: { ...details, columns } })}>
      <ButtonRow>
        {Object.entries(answersTo(plan, corrections)).map(([name, answer], at) => (
          <Button
            key={name}
            variant={at ? 'dark' : 'primary'}
            label={t(`lists.${name}`)}
            onPress={answer}
          />
        ))}
      </ButtonRow>
    </Notice>
  );
}
