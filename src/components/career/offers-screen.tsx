import { isolated } from "@driver-shifts/domain/locale-format";
import type { JobOffer } from "@driver-shifts/domain/wire/career";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StatusPill, SyncPill } from "@/components/sync/pills";
import { Button } from "@/components/ui/button";
import { Card, Wrap } from "@/components/ui/card";
import { Empty } from "@/components/ui/empty-state";
import { Briefcase, Clock } from "@/components/ui/icons";
import { ListScreen } from "@/components/ui/list-screen";
import { Remark } from "@/components/ui/notice";
import { RowBody } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import { Toggle } from "@/components/ui/toggle";
import { useClock } from "@/hooks/use-clock";
import { useDriver } from "@/hooks/use-driver";
import { useRefresh } from "@/hooks/use-read";
import { useRecords } from "@/hooks/use-records";
import { useSave } from "@/hooks/use-save";
import { accountChange, recordChange } from "@/services/outbox/changes";
import type { Shown } from "@/services/reads/overlay";

const READS = ["driver", "offers"] as const;

function OfferCard({ record: offer, syncState }: Shown<JobOffer>): ReactElement {
  const { t } = useTranslation();
  const save = useSave();
  const status = useClock((now) =>
    offer.status === "new" && now >= Date.parse(offer.expiresAt) ? "expired" : offer.status,
  );

  const answer = (verb: "accept" | "decline"): void =>
    void save(
      recordChange("jobOffer", "update", {
        ...offer,
        status: verb === "accept" ? "accepted" : "declined",
      }),
      {
        title: t(`offers.${verb}Title`),
        message: t(`offers.${verb}Help`, { company: offer.companyName }),
        confirmLabel: t(`offers.${verb}`),
      },
    );

  return (
    <Card>
      <RowBody icon={Briefcase} title={isolated(offer.companyName)} detail={isolated(offer.role)}>
        <StatusPill status={status} />
        {syncState !== "synced" && <SyncPill state={syncState} />}
      </RowBody>
      <Text variant="subheading">{t("offers.salary", { amount: offer.salaryKwd })}</Text>
      {offer.message !== "" && <Text>{isolated(offer.message)}</Text>}
      {status === "new" && (
        <>
          <Remark icon={Clock} text={t("offers.until", { at: offer.expiresAt })} />
          <Wrap className="items-stretch gap-x-2 gap-y-2">
            <Button
              variant="secondary"
              label={t("offers.decline")}
              className="grow"
              onPress={() => answer("decline")}
            />
            <Button label={t("offers.accept")} className="grow" onPress={() => answer("accept")} />
          </Wrap>
        </>
      )}
    </Card>
  );
}

export function OffersScreen(): ReactElement {
  const { t } = useTranslation();
  const { id, offersConsent } = useDriver();
  const offers = useRecords("offers");
  const save = useSave();
  const words = offersConsent ? "offers.none" : "offers.off";
  return (
    <ListScreen
      title={t("offers.title")}
      refresh={useRefresh(READS)}
      header={
        <Toggle
          label={t("offers.consent")}
          detail={t("offers.consentHelp")}
          value={offersConsent}
          onChange={(on) => void save(accountChange("consent", id, { offersConsent: on }))}
        />
      }
      list={offersConsent ? offers : { value: [] }}
      keyOf={({ record }) => record.id}
      renderItem={(shown) => <OfferCard {...shown} />}
      empty={<Empty icon={Briefcase} title={t(words)} message={t(`${words}Help`)} />}
    />
  );
}
