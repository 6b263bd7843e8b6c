import Field, {type FieldProps} from '~/component/Inputs/Field';
import ChoiceRow, {type Choice} from '~/component/Rows/ChoiceRow';
import RowGroup from '~/component/Rows/RowGroup';

type Props<Value> = FieldProps & {
  choices: Choice<Value>[];
  value: Value[];
  onChange: (value: Value[]) => void;
};

const CheckList = <Value extends string>({
  choices,
  value: chosen,
  onChange,
  ...field
}: Props<Value>) => (
  <Field {...field}>
    <RowGroup role="group" aria-label={field.label}>
      {choices.map(({value, ...row}) => (
        <ChoiceRow
          key={value}
          {...row}
          role="checkbox"
          checked={chosen.includes(value)}
          onPress={() =>
            onChange(
              chosen.includes(value)
                ? chosen.filter(other => other !== value)
                : [...chosen, value],
            )
          }
        />
      ))}
    </RowGroup>
  </Field>
);

export default CheckList;
