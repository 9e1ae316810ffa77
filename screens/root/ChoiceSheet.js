import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';

export function ChoiceSheet({ title, options, answer, dismiss }) {
  return (
    <Sheet title={title} onClose={dismiss}>
      {options.map((option, index) => {
        const { label, detail, icon, tone, selected } = option;
        return (
          <Row
            key={index}
            {...{ label, detail, icon, tone }}
            onPress={() => answer(option)}
            checked={selected}
          >
            {selected && <Icon name="checkmark" tone="primary" />}
          </Row>
        );
      })}
    </Sheet>
  );
}
