import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, View } from "react-native";
import type { Read, Refresh } from "@/hooks/use-read";
import type { Paging } from "@/hooks/use-records";
import { Button } from "./button";
import { NotLoaded } from "./empty-state";
import { Spinner } from "./icon";
import { Notice } from "./notice";
import { CONTENT_STYLE, Frame, pullToRefresh, type FrameProps } from "./screen";

const LIST_STYLE = { ...CONTENT_STYLE, gap: 8 };

interface ListScreenProps<Item> extends Omit<FrameProps, "children"> {
  list: Read<readonly Item[]> & { paging?: Paging };
  refresh: Refresh;
  keyOf: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  header?: ReactNode;
  /** About how many rows fill the screen. */
  rowsInView?: number;
  empty: ReactElement;
}

function PagingState({ state, loadOlder }: Paging): ReactElement | null {
  const { t } = useTranslation();
  if (state === "idle") return null;
  return state === "loading" ? (
    <Spinner />
  ) : (
    <Notice tone="muted" title={t("screen.olderNotLoaded")}>
      <Button variant="quiet" label={t("action.retry")} onPress={loadOlder} />
    </Notice>
  );
}

/** Draws only the rows in view, so a long list opens as fast as a short one. */
export function ListScreen<Item>({
  list,
  keyOf,
  renderItem,
  header,
  rowsInView = header ? 3 : 8,
  empty,
  ...frame
}: ListScreenProps<Item>): ReactElement {
  const { paging } = list;
  return (
    <Frame {...frame}>
      <FlatList
        tabIndex={0}
        data={list.value}
        keyExtractor={keyOf}
        renderItem={({ item }) => renderItem(item)}
        initialNumToRender={rowsInView}
        windowSize={5}
        onEndReached={paging?.state === "idle" ? paging.loadOlder : undefined}
        contentContainerStyle={LIST_STYLE}
        refreshControl={pullToRefresh(frame.refresh)}
        ListHeaderComponent={header ? <View className="gap-3 pb-1">{header}</View> : undefined}
        ListEmptyComponent={
          list.value ? empty : <NotLoaded problem={list.problem} onRetry={frame.refresh.refresh} />
        }
        ListFooterComponent={paging && <PagingState {...paging} />}
      />
    </Frame>
  );
}
