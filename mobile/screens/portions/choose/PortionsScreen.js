import { portionRequestSchema } from "@kircha/rules";
import { useTranslation } from "react-i18next";

import { portionRequestUrl, savePortionRequest } from "../../../api/portions";
import Banner from "../../../components/feedback/Banner";
import Button from "../../../components/buttons/Button";
import FormScreen from "../../../components/pages/FormScreen";
import Screen from "../../../components/pages/Screen";
import Section from "../../../components/layout/Section";
import Text from "../../../components/display/Text";
import { useForm } from "../../../hooks/useForm";
import { useResource } from "../../../hooks/useResource";
import Note from "../Note";
import PortionsForm from "./PortionsForm";
import RankedChoices from "./RankedChoices";
import RequestBanners from "../requests/RequestBanners";

const NO_CUTS = [];

export default function PortionsScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { membershipId } = route.params;
  const portions = useResource(portionRequestUrl(membershipId));
  const { group, request, lockedBy, namedMember } = portions.data ?? {};
  const context = namedMember ? "named" : undefined;
  const saved = { cuts: request?.cuts ?? NO_CUTS, note: request?.note ?? "" };
  const form = useForm({
    draft: `portions:${membershipId}`,
    initial: saved,
    schema: portionRequestSchema,
    submit: (input) => savePortionRequest(membershipId, input),
    success: t("portions.choose.saved"),
    onSuccess: () => navigation.canGoBack() && navigation.goBack(),
  });

  if (lockedBy) {
    const toAllocation = lockedBy === "portions_locked" && (
      <Button
        label={t(namedMember ? "portions.sheet.title" : "portions.choose.viewAllocation")}
        onPress={() =>
          navigation.navigate(namedMember ? "Allocation" : "MyAllocation", { groupId: group.id })
        }
      />
    );
    return (
      <Screen resource={portions} footer={toAllocation}>
        <Banner tone="info" icon="lock-closed" message={t(`portions.choose.locked.${lockedBy}`)} />
        {lockedBy !== "not_a_member" && (
          <Section title={namedMember ?? t("portions.choose.yours")}>
            {request?.cuts.length > 0 ? (
              <RankedChoices value={request.cuts} />
            ) : (
              <Text color="textSecondary">{t("portions.choose.nothingAsked", { context })}</Text>
            )}
            <Note text={request?.note} />
            <RequestBanners request={request} />
          </Section>
        )}
      </Screen>
    );
  }

  // A draft from an earlier visit has the form's own notice.
  const unsaved = form.dirty && !form.unsaved && (
    <Text variant="label" color="warningText" align="center">
      {t("portions.choose.unsaved")}
    </Text>
  );
  return (
    <FormScreen
      form={form}
      footer={unsaved}
      resource={portions}
      submitLabel={t("portions.choose.save")}
    >
      {({ shares, demand }) => (
        <>
          {namedMember ? (
            <Banner
              tone="info"
              icon="person"
              title={t("portions.choose.choosingFor", { name: namedMember })}
            />
          ) : null}
          <Text variant="small" color="textSecondary">
            {t("portions.choose.locksAt", { context })}
          </Text>
          <RequestBanners request={request} />
          <PortionsForm
            form={form}
            group={group}
            shares={shares}
            demand={demand}
            context={context}
          />
        </>
      )}
    </FormScreen>
  );
}
