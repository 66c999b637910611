import sharp from "sharp";

/** Like a phone's camera, it adds sensor noise and tags the picture with where it was taken. */
async function photograph(scene: string, width: number): Promise<Buffer> {
  const height = (width * 3) / 4;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 400 300" font-family="monospace" opacity="0.85">${scene}</svg>`;
  return sharp({
    create: {
      width,
      height,
      channels: 3,
      background: "grey",
      noise: { type: "gaussian", mean: 90, sigma: 70 },
    },
  })
    .composite([{ input: Buffer.from(svg) }])
    .withExif({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "29/1 20/1 0/1" } })
    .jpeg({ quality: 92 })
    .toBuffer();
}

export function odometerPicture(km: number | string, width = 800): Promise<Buffer> {
  const ticks = Array.from(
    { length: 25 },
    (_, tick) =>
      `<path d="M200 26v${tick % 3 ? 8 : 16}" stroke="#eee" stroke-width="2" transform="rotate(${tick * 10 - 120} 200 160)"/>`,
  );
  return photograph(
    `<rect width="400" height="300" fill="#26282c"/><circle cx="200" cy="160" r="142" fill="#08090b" stroke="#777" stroke-width="4"/>${ticks.join("")}
     <path d="M200 160 102 214" stroke="#f43" stroke-width="5"/><circle cx="200" cy="160" r="12" fill="#444"/>
     <rect x="140" y="205" width="120" height="36" rx="4" fill="#c6d6b4"/><text x="252" y="232" font-size="26" text-anchor="end">${km}</text>`,
    width,
  );
}

export function slipPicture(width = 800): Promise<Buffer> {
  const lines = Array.from(
    { length: 18 },
    (_, line) =>
      `<text x="136" y="${58 + line * 12}" font-size="7" xml:space="preserve">Order ${4100 + line * 7}         ${(1.25 + (line % 5) * 0.375).toFixed(3)} KWD</text>`,
  );
  return photograph(
    `<rect width="400" height="300" fill="#5b4a3a"/><g transform="rotate(-3 200 150)"><rect x="124" y="12" width="152" height="276" fill="#fff"/>
     <text x="200" y="38" font-size="12" text-anchor="middle">DAILY ORDERS</text>${lines.join("")}</g>`,
    width,
  );
}
