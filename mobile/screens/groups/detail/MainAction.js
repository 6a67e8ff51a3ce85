import { useTranslation } from "react-i18next";

import Button from "../../../components/buttons/Button";
import Text from "../../../components/display/Text";
import { useOnline } from "../../../hooks/useOnline";
import { useFormat } from "../../../utils/format";
import { STEPS, stepWords, waitingText } from "../steps";

export default function MainAction({ group, can, now, step, act }) {
  const { t } = useTranslation();
  const format = useFormat();
  const online = useOnline();
  const { label, reason } = step
    ? stepWords(step, group, t, format)
    : { reason: waitingText(group, can, now, t) };
  return (
    <>
      <Text variant="small" color="textSecondary" align="center">
        {reason}
      </Text>
      {step && (
        // The step can change under a finger, and a press must not pass to the new one.
        <Button
          key={step}
          label={label}
          icon={STEPS[step].icon}
          disabled={STEPS[step].online && !online}
          onPress={() => act(step)}
        />
      )}
    </>
  );
}
