import { useTranslation } from "react-i18next";

import Card from "../../components/layout/Card";
import Section from "../../components/layout/Section";
import Timeline from "../../components/display/Timeline";
import { useFormat } from "../../utils/format";
import { orderSteps } from "./orderState";

export default function OrderTimeline({ order }) {
  const { t } = useTranslation();
  const format = useFormat();
  const steps = orderSteps(order).map(({ status, state, at }) => ({
    key: status,
    title: t(`shop.status.${status}`),
    subtitle: at && format.dateTime(at),
    state,
  }));
  return (
    <Section title={t("shop.order.progress")}>
      <Card>
        <Timeline steps={steps} />
      </Card>
    </Section>
  );
}
