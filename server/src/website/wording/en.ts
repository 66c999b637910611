/** `{name}` stands for a value. */
export const en = {
  language: "Language",
  rateLimited: "Too many tries. Try again after {time}, Kuwait time.",
  verify: {
    title: "Check a certificate",
    intro: "Enter the verification code printed on a driver's certificate of experience.",
    button: "Check",
    genuine: "This certificate is genuine. Make sure that your copy says the same.",
    unknown: "No certificate has this code. Check each letter and digit.",
    another: "Check another certificate",
  },
  deletion: {
    title: "Account deletion",
    intro:
      "Your account is erased {days} days after you ask. Until then you can cancel, here or in the app.",
    question: "What would you like to do?",
    request: "Delete my account",
    cancel: "Cancel the deletion",
    phone: "Phone number",
    send: "Send me a code",
    sent: "If {phone} has an account, we have sent it a code by SMS.",
    otp: "Code from the SMS",
    again: "Get a new code",
    requested: "Your account will be erased on {time}, Kuwait time. Until then you can cancel.",
    cancelled: "Your account will not be deleted.",
  },
  errors: {
    phone_invalid: "This is not a phone number. Check the digits.",
    otp_invalid: "This is not the code that we sent. Check the SMS.",
    otp_expired: "This code no longer works. Get a new one.",
    deletion_final: "The time to cancel has passed, and the account is being erased.",
  },
  privacy: {
    title: "Your data",
    intro:
      "What this service keeps about a driver, who sees it, and what deleting an account erases.",
    sections: [
      {
        heading: "What is kept",
        points: [
          "Your name, phone number, language, and the expiry dates of your residency and licence.",
          "Your shifts, custody, inspections, faults and requests, with their photos.",
          "Your location at the start and at the end of a shift, and at no other time.",
          "Your payslips, ratings, certificates and job offers.",
        ],
      },
      {
        heading: "Who sees it",
        points: [
          "Your company sees the records of your work for it. It never sees your job offers, or whether you allow them.",
          "Another company learns your name and number only if you accept its offer.",
          "Anybody who has a certificate's code sees what that certificate says.",
          "The SMS provider gets your number and the messages sent to it.",
        ],
      },
      {
        heading: "What deletion erases",
        points: [
          "Your name, phone number, document dates and sign-ins.",
          "Your photos and locations, and the notes, reasons and comments on your records.",
          "Your payslip PDFs, ratings, job offers and certificates. Certificate codes stop working.",
        ],
      },
      {
        heading: "What stays afterwards",
        points: [
          "The company keeps amounts, distances, dates and vehicle records, without your name.",
          "Earlier backups, and files that the company exported, stay until their keepers remove them.",
        ],
      },
    ],
  },
};

export type Wording = typeof en;
