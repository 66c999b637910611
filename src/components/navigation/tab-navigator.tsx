import {
  createBaseTabProps,
  createStandardRouterNavigator,
  TabRouter,
  unstable_useReconcileTabHistory as useReconcileTabHistory,
  type NavigatorContentProps,
} from "expo-router";
import {
  useEffect,
  useEffectEvent,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from "react";
import { Platform, View } from "react-native";
import { afterPaint } from "@/lib/after-paint";
import { TabBar } from "./tab-bar";

const SETTLED_AFTER_MS = 400;

function Layer({ isHidden, children }: PropsWithChildren<{ isHidden: boolean }>): ReactElement {
  const outOfReach =
    Platform.OS === "web"
      ? { inert: true }
      : ({ "aria-hidden": true, pointerEvents: "none" } as const);
  return (
    <View
      {...(isHidden && outOfReach)}
      collapsable={false}
      className="absolute inset-0"
      style={{ opacity: isHidden ? 0 : 1 }}
    >
      {children}
    </View>
  );
}

type DeckProps = NavigatorContentProps<
  object,
  Record<string, never>,
  object,
  ReturnType<typeof createBaseTabProps>
>;

function Deck({ state, descriptors, actions, routeNames, preload }: DeckProps): ReactElement {
  useReconcileTabHistory();
  const focused = state.routes[state.index]?.name;
  const [tapped, setTapped] = useState<string>();
  if (tapped !== undefined && tapped === focused) setTapped(undefined);
  const showing = tapped ?? focused;

  useEffect(() => {
    if (tapped !== undefined) return afterPaint(() => actions.navigate(tapped));
  }, [tapped, actions]);

  const buildOthers = useEffectEvent(() => {
    for (const name of routeNames)
      if (!state.routes.some((route) => route.name === name)) preload(name);
  });
  useEffect(() => {
    const timer = setTimeout(buildOthers, SETTLED_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);

  const screens = useMemo(
    () => state.routes.map(({ key, name }) => ({ key, name, screen: descriptors[key]?.render() })),
    [state.routes, descriptors],
  );
  return (
    <View className="flex-1">
      <View className="flex-1">
        {screens.map(({ key, name, screen }) => (
          <Layer key={key} isHidden={name !== showing}>
            {screen}
          </Layer>
        ))}
      </View>
      <TabBar showing={showing} onOpen={setTapped} />
    </View>
  );
}

/**
 * Every tab is built once the first has settled. A tap only uncovers one, and the
 * router, whose own redraw takes several frames on a cheap phone, follows after.
 */
export const Tabs = createStandardRouterNavigator(Deck, TabRouter, {
  createProps: createBaseTabProps,
});
