import Field, {type FieldProps} from '~/component/Inputs/Field';
import ChoiceRow, {type Choice} from '~/component/Rows/ChoiceRow';
import RowGroup from '~/component/Rows/RowGroup';

export type ChoiceProps<Value, Option = Choice<Value>> = FieldProps & {
  choices: Option[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
};

const ChoiceList = <const Value,>({
  choices,
  value: chosen,
  onChange,
  ...field
}: ChoiceProps<Value>) => (
  <Field {...field}>
    <RowGroup role="radiogroup" aria-label={field.label}>
      {choices.map(({value, ...row}) => (
        <ChoiceRow
          key={String(value)}
          {...row}
          role="radio"
          checked={value === chosen}
          onPress={() => onChange(value)}
        />
      ))}
    </RowGroup>
  </Field>
);

export default ChoiceList;
