import type { ReactElement } from "react";
import { type Control, useController } from "react-hook-form";
import { Trans, useTranslation } from "react-i18next";
import { View } from "react-native";

import { FieldErrorText } from "@/components/FieldErrorText";
import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { createStyles } from "@/features/auth/styles/consentField.styles";
import type { LegalLinks } from "@/hooks/useLegalLinks";
import type { SignUpRequest } from "@/services/api/authApi";
import { useStyles } from "@/theme";

interface ConsentFieldProps {
  control: Control<SignUpRequest>;
  legalLinks: LegalLinks;
}

export function ConsentField({ control, legalLinks }: ConsentFieldProps): ReactElement {
  const { t } = useTranslation("auth");
  const styles = useStyles(createStyles);
  const {
    field: { value: isChecked, onChange },
    fieldState: { error },
  } = useController({
    control,
    name: "acceptedTerms",
    rules: { required: t("validation.termsRequired") },
  });
  const uncheckedColor = error ? "critical" : "textMuted";

  function renderLink(onPress: () => void): ReactElement {
    return (
      <Text role="link" variant="rowTitle" color="primary" style={styles.link} onPress={onPress} />
    );
  }

  return (
    <View style={styles.field}>
      <View style={styles.row}>
        <Touchable
          role="checkbox"
          aria-checked={isChecked}
          aria-label={t("signUp.consentLabel")}
          onPress={() => onChange(!isChecked)}
          style={styles.checkbox}
        >
          <Icon
            name={isChecked ? "checkbox-marked" : "checkbox-blank-outline"}
            size={26}
            color={isChecked ? "primary" : uncheckedColor}
          />
        </Touchable>
        <Text style={styles.text}>
          <Trans
            t={t}
            i18nKey="signUp.consent"
            components={{
              terms: renderLink(legalLinks.openTerms),
              privacy: renderLink(legalLinks.openPrivacy),
            }}
          />
        </Text>
      </View>
      {error?.message !== undefined && <FieldErrorText>{error.message}</FieldErrorText>}
    </View>
  );
}
