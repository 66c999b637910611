import type { Point } from "@driver-shifts/domain/zones";
import type { DemoGuide } from "../server/src/demo/guide";
import { element } from "./bar";
import type { Wording } from "./wording";

const PLACES = ["inside", "outside", "device"] as const;
const ACCURACY_M = 10;

let chosen: (typeof PLACES)[number] = "device";

function standingAt({ lat, lng }: Point): Geolocation["getCurrentPosition"] {
  const coords = { latitude: lat, longitude: lng, accuracy: ACCURACY_M };
  return (give) => give({ coords, timestamp: Date.now() } as GeolocationPosition);
}

/** A sample place stands in for the browser's own position, so the app takes its fix as always. */
export function positionChoice(words: Wording, guide: DemoGuide): Node[] {
  const options = PLACES.map((place) => {
    const onchange = (): void => {
      chosen = place;
      navigator.geolocation.getCurrentPosition =
        place === "device" ? Geolocation.prototype.getCurrentPosition : standingAt(guide[place]);
    };
    const radio = { type: "radio", name: "place", checked: place === chosen, onchange };
    return element("label", {}, element("input", radio), words[place]);
  });
  return [element("b", {}, words.position), ...options];
}
