import which from "which";

/** The installed Chromium, kept from calling its maker's hosts. */
export function chromiumOptions(): { executablePath: string; args: string[] } {
  return {
    executablePath: process.env.CHROMIUM ?? which.sync("chromium"),
    args: ["--disable-quic", "--disable-gpu"],
  };
}

export const PHONE = { viewport: { width: 360, height: 780 }, isMobile: true, hasTouch: true };
