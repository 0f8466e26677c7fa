import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/Banner";
import { ListRow } from "@/components/ListRow";
import { ValueRow } from "@/components/ValueRow";
import { useFormatters } from "@/hooks/useFormatters";
import { useNow } from "@/hooks/useNow";
import type { Site, User } from "@/services/api/schema";

import { SettingsSection } from "./SettingsSection";

interface AccountDetailsProps {
  user: User;
  sites: Site[];
}

export function AccountDetails({ user, sites }: AccountDetailsProps): ReactElement {
  const { t } = useTranslation(["settings", "auth"]);
  const { formatDay } = useFormatters();
  const now = useNow();

  return (
    <>
      <SettingsSection title={t("account.details")}>
        <ValueRow icon="email-outline" label={t("auth:fields.email")} value={user.email} />
        <ValueRow
          icon="calendar-outline"
          label={t("account.createdAt")}
          value={formatDay(user.createdAt, now)}
        />
      </SettingsSection>
      {sites.length > 0 ? (
        <SettingsSection title={t("account.sites")}>
          {sites.map(({ id, name, cameras }) => (
            <ListRow
              key={id}
              icon="map-marker"
              title={name}
              value={t("account.cameraCount", { count: cameras.length })}
            />
          ))}
        </SettingsSection>
      ) : (
        <Banner
          icon="cctv"
          tone="primary"
          title={t("auth:signUp.invitation.title")}
          message={t("auth:signUp.invitation.text")}
        />
      )}
    </>
  );
}
