import { CUT_BY, estimateMeat, toHundredths, toKg, YIELD_PERCENT } from "@kircha/rules";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { groupPortionsUrl } from "../../../api/portions";
import Banner from "../../../components/feedback/Banner";
import OptionList from "../../../components/fields/OptionList";
import SwitchRow from "../../../components/fields/SwitchRow";
import Card from "../../../components/layout/Card";
import Divider from "../../../components/layout/Divider";
import FormScreen from "../../../components/pages/FormScreen";
import { useResource } from "../../../hooks/useResource";
import { useFormat } from "../../../utils/format";
import { takeButchering } from "../../portions/steps";
import MeatFields, { meatOptions, meatRows } from "./MeatFields";
import RecordedFigures from "./RecordedFigures";
import StageSteps from "./StageSteps";
import { useStageForm } from "./useStageForm";

const hasNoScale = ({ cutBy, noScale }) => cutBy === "pieces" && noScale;

export default function ButcheringForm({ resource }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const group = resource.data;
  const portions = useResource(groupPortionsUrl(group.id));
  // Before the purchase the members could still change.
  const hasRequests = portions.data?.group.status === "purchased";
  const estimate = estimateMeat(group.animal, toHundredths(group.liveWeightKg));

  const weighed = meatOptions(group);
  const form = useStageForm(group, "butchered", false, {
    initial: { cutBy: "pieces", noScale: false, meatKg: "", cutWeights: {} },
    toInput: (values) => ({
      cutBy: values.cutBy,
      ...(hasNoScale(values)
        ? { meatKg: toKg(estimate), meatEstimated: true }
        : weighed.toInput(values)),
    }),
    check: (values) => (hasNoScale(values) ? {} : weighed.check(values)),
    step: (input) => takeButchering(portions.data, input),
    onDone: () => navigation.replace("Cutting", { groupId: group.id }),
  });
  const { cutBy, noScale } = form.values;

  const label = t("groups.step.recordButchering");
  const review = (input) => ({
    title: label,
    message: t("groups.progress.butcheringNote"),
    rows: [
      { label: t("portions.butchering.divided"), value: t(`portions.butchering.${input.cutBy}`) },
      ...meatRows(group, input, t, format),
    ],
  });

  return (
    <FormScreen
      form={form}
      resource={resource}
      submitLabel={label}
      review={review}
      disabled={!hasRequests}
      footer={
        !hasRequests &&
        portions.error && <Banner message={t("portions.butchering.needsRequests")} />
      }
    >
      <StageSteps group={group} />
      <Card gap="sm">
        <OptionList
          label={t("portions.butchering.divided")}
          value={cutBy}
          onChoose={(chosen) => form.set("cutBy", chosen)}
          options={CUT_BY.map((value) => ({
            value,
            label: t(`portions.butchering.${value}`),
            subtitle: t(`portions.butchering.${value}Hint`),
          }))}
        />
        {cutBy === "pieces" && (
          <>
            <Divider />
            <SwitchRow
              label={t("portions.butchering.noScale")}
              value={noScale}
              onChange={(on) => form.set("noScale", on)}
            />
          </>
        )}
      </Card>
      {hasNoScale(form.values) ? (
        <Banner
          tone="info"
          title={t("portions.butchering.estimate", {
            meat: format.kg(estimate),
            each: format.kg(Math.floor(estimate / group.shareCount)),
          })}
          message={t("portions.butchering.estimateHint", { percent: YIELD_PERCENT[group.animal] })}
        />
      ) : (
        <MeatFields form={form} group={group} />
      )}
      <RecordedFigures group={group} />
    </FormScreen>
  );
}
