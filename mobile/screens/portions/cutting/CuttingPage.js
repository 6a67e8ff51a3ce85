import { Fragment } from "react";
import { StyleSheet } from "react-native";

import Text from "../../../components/display/Text";
import Card from "../../../components/layout/Card";
import Divider from "../../../components/layout/Divider";
import Row from "../../../components/layout/Row";
import Stack from "../../../components/layout/Stack";

// Already as large as a small phone can hold.
const LARGE = { variant: "title", role: undefined, maxFontSizeMultiplier: 1.2 };

/** One thing to do, in type that can be read at arm's length. */
export default function CuttingPage({ title, subtitle, instruction, rows = [], hint, notes = [] }) {
  return (
    <>
      <Stack gap="xs" aria-live="polite">
        <Row wrap align="baseline" style={styles.names}>
          <Text variant="figure" role="heading" aria-level={2}>
            {title}
          </Text>
          {subtitle ? <Text color="textSecondary">{subtitle}</Text> : null}
        </Row>
        {instruction ? (
          <Text {...LARGE} weight="regular">
            {instruction}
          </Text>
        ) : null}
      </Stack>
      {rows.length > 0 && (
        <Card gap="sm" testID="cutting-rows">
          {rows.map(({ heaps, amount }, index) => (
            <Fragment key={heaps}>
              {index > 0 && <Divider />}
              <Row between gap="md" accessible role="group" aria-label={`${heaps}: ${amount}`}>
                <Text {...LARGE} weight="semibold">
                  {heaps}
                </Text>
                <Text
                  {...LARGE}
                  variant={amount.length > 3 ? "title" : "figure"}
                  color="primary"
                  style={styles.amount}
                >
                  {amount}
                </Text>
              </Row>
            </Fragment>
          ))}
        </Card>
      )}
      {hint ? <Text color="textSecondary">{hint}</Text> : null}
      {notes.length > 0 && (
        <Card tone="neutral" gap="sm">
          {notes.map((note) => (
            <Text key={note}>{note}</Text>
          ))}
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  names: { rowGap: 0 },
  amount: { flexShrink: 0, fontVariant: ["tabular-nums"] },
});
