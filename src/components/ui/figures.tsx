import type { ReactElement } from "react";
import { View } from "react-native";
import { useLook } from "@/hooks/use-look";
import type { Ink } from "@/theme/tones";
import { Card, Wrap } from "./card";
import { Text } from "./text";

interface Labelled {
  label: string;
  value: string;
}

/** A word without digits, and the space before it. */
const UNIT = /( [^ 0-9٠-٩০-৯]+)/;
/** Nastaliq leans over a small space, so in Urdu the space stays with the big number. */
const URDU_UNIT = /([\u0600-\u06ff]+)/;

/** The one large figure on a screen. Its numbers are big, and its units small. */
export function Figure({ label, text }: { label?: string; text: string }): ReactElement {
  const unit = useLook().language === "ur" ? URDU_UNIT : UNIT;
  return (
    <View>
      {label !== undefined && (
        <Text variant="label" ink="muted">
          {label}
        </Text>
      )}
      <Text variant="figure">
        {text.split(unit).map((word) =>
          !unit.test(word) ? (
            word
          ) : (
            <Text key={word} variant="subheading" ink="muted">
              {word}
            </Text>
          ),
        )}
      </Text>
    </View>
  );
}

export function Tiles({ tiles }: { tiles: Labelled[] }): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-2">
      {tiles.map(({ label, value }) => (
        <Card key={label} className="min-w-[28%] max-w-full grow items-center gap-0 px-2 py-3">
          <Text variant="subheading" centred>
            {value}
          </Text>
          <Text variant="small" ink="muted" centred>
            {label}
          </Text>
        </Card>
      ))}
    </View>
  );
}

export function Fact({ label, value, ink }: Labelled & { ink?: Ink }): ReactElement {
  return (
    <Wrap className="justify-between gap-y-0">
      <Text ink="muted" className="grow basis-[7rem]">
        {label}
      </Text>
      <Text variant="strong" ink={ink}>
        {value}
      </Text>
    </Wrap>
  );
}
