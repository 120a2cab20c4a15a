import { Card, Row } from '../../../components/index.js';
import { useText } from '../../../context/text.js';

export function RefusedFiles({ refused }) {
  const { format } = useText();
  return (
    <Card>
      {refused.map(({ name, error }, index) => (
        <Row
          key={index}
          icon="alert-circle"
          iconTone="danger"
          title={name}
          subtitle={format.error(error)}
        />
      ))}
    </Card>
  );
}
