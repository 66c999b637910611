// A Babel plugin for FormatJS's number data, most of which names other currencies and units.

/** For each table of the data, the rows that stay. */
const KEPT = { currencies: ["KWD"], units: [] };

module.exports = function dinarOnly() {
  return {
    visitor: {
      ObjectProperty({ node: { key, value } }) {
        if (!Object.hasOwn(KEPT, key.value)) return;
        value.properties = value.properties.filter((row) =>
          KEPT[key.value].includes(row.key.value),
        );
      },
    },
  };
};
