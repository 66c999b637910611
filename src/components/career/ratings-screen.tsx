import { isolated } from "@driver-shifts/domain/locale-format";
import type { Rating } from "@driver-shifts/domain/wire/career";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card, Wrap } from "@/components/ui/card";
import { Empty } from "@/components/ui/empty-state";
import { Icon } from "@/components/ui/icon";
import { Star } from "@/components/ui/icons";
import { ListScreen } from "@/components/ui/list-screen";
import { Text } from "@/components/ui/text";
import { useLook } from "@/hooks/use-look";
import { useRead, useRefresh } from "@/hooks/use-read";

const READS = ["ratings"] as const;
const STARS = [1, 2, 3, 4, 5];

function RatingCard({ month, score, comment }: Rating): ReactElement {
  const { t } = useTranslation();
  const { format } = useLook();
  return (
    <Card className="gap-2">
      <Wrap className="justify-between">
        <Text variant="strong">{format.month(month)}</Text>
        <Text variant="strong">{t("ratings.score", { score, best: STARS.length })}</Text>
      </Wrap>
      <Wrap className="gap-x-1">
        {STARS.map((star) => (
          <Icon
            key={star}
            icon={Star}
            ink={star <= score ? "good" : "muted"}
            filled={star <= score}
          />
        ))}
      </Wrap>
      {comment !== "" && <Text ink="muted">{isolated(comment)}</Text>}
    </Card>
  );
}

export function RatingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ListScreen
      title={t("ratings.title")}
      refresh={useRefresh(READS)}
      list={useRead("ratings")}
      rowsInView={6}
      keyOf={({ month }) => month}
      renderItem={(rating) => <RatingCard {...rating} />}
      empty={<Empty icon={Star} title={t("ratings.none")} message={t("ratings.noneHelp")} />}
    />
  );
}
