import { useTranslation } from "react-i18next";

import { shopUrl } from "../../api/shop";
import Button from "../../components/buttons/Button";
import Card from "../../components/layout/Card";
import EmptyState from "../../components/feedback/EmptyState";
import ListScreen from "../../components/pages/ListScreen";
import Section from "../../components/layout/Section";
import SummaryRows from "../../components/display/SummaryRows";
import { useResource } from "../../hooks/useResource";
import SlotSummary from "../fulfilment/SlotSummary";

export default function SetupTab({ navigation }) {
  const { t } = useTranslation();
  const resource = useResource(shopUrl());
  const row = (label, value) => ({ label: t(label), value: value || t("operator.setup.notSet") });

  const rowsOf = (shop) => [
    ...shop.acceptedMethods.map((method) =>
      row(
        `payments.method.${method}`,
        shop.receivingAccounts[method] ?? t("operator.setup.accepted"),
      ),
    ),
    row("groups.payee.name", shop.receivingAccountName),
    row("operator.setup.pickupPoint", shop.pickupPoint),
  ];

  return (
    <ListScreen
      list={resource}
      items={(shop) => shop.slots}
      above={(shop) => (
        <>
          <Section
            title={t("operator.setup.accounts")}
            actionLabel={t("operator.setup.edit")}
            onAction={() => navigation.navigate("ShopAccounts")}
          >
            <Card>
              <SummaryRows rows={rowsOf(shop)} />
            </Card>
          </Section>
          <Section title={t("fulfilment.slot.title")} />
        </>
      )}
      renderItem={(slot) => (
        <Card>
          <SlotSummary slot={slot} />
        </Card>
      )}
      empty={
        <EmptyState
          icon="calendar-outline"
          title={t("fulfilment.slot.empty")}
          message={t("fulfilment.slot.emptyHint")}
        />
      }
      footer={
        <Button
          icon="add"
          label={t("fulfilment.slot.add")}
          onPress={() => navigation.navigate("AddShopSlot")}
        />
      }
    />
  );
}
