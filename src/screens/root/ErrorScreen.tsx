import type { ErrorBoundaryProps } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";

import { CalmMessage } from "./CalmMessage";

export function ErrorScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <CalmMessage title={t("recovery.errorTitle")} message={t("recovery.errorMessage")}>
      <Button label={t("recovery.goHome")} onPress={() => void retry()} />
    </CalmMessage>
  );
}
