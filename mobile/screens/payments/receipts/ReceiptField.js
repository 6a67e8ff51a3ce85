import { useTranslation } from "react-i18next";

import FieldFrame from "../../../components/fields/FieldFrame";
import IconButton from "../../../components/buttons/IconButton";
import ListRow from "../../../components/layout/ListRow";
import { dropPhoto, usePhoto } from "../../../store/receipts";
import PhotoButtons from "./PhotoButtons";
import ReceiptThumb from "./ReceiptThumb";

/** The photo of an unsent form. `replaces` tells that the payment already has one. */
export default function ReceiptField({ draftKey, picker, replaces }) {
  const { t } = useTranslation();
  const photo = usePhoto(draftKey);
  return (
    <FieldFrame optional label={t(`payments.receipt.${replaces ? "replace" : "label"}`)}>
      {photo ? (
        <ListRow
          left={<ReceiptThumb photo={photo} />}
          title={t("payments.receipt.attached")}
          subtitle={t("payments.receipt.size", { kb: Math.ceil((photo.length * 0.75) / 1000) })}
          right={
            <IconButton
              icon="trash-outline"
              color="textSecondary"
              label={t("payments.receipt.remove")}
              onPress={() => dropPhoto(draftKey)}
            />
          }
        />
      ) : (
        <PhotoButtons picker={picker} />
      )}
    </FieldFrame>
  );
}
