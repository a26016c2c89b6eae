const accounts = (count: number): string =>
  count === 1 ? "1 account" : `${count.toLocaleString("en-CA")} accounts`;

export const sending = {
  review: "Review and send",
  notSent: "Not sent yet",
  unconfirmed:
    "Not sent: the server has not confirmed it. Try again when you have a signal. It will not go out twice.",
  refused: (reason: string) => `Not sent. ${reason}`,
  alreadySent:
    "An earlier version of this did go out, but your changes since then were not sent. Check what went out before you send another.",
  sendAnother: "Send this as well",
  audience: "Who gets it",
  reach: {
    everyone: "Goes to everyone, guests included.",
    groups: (names: string) => `Goes only to ${names}.`,
    leftOut: (reached: number, leftOut: number) =>
      `It reaches ${accounts(reached)}. Left out: ${accounts(leftOut)} and all guests.`,
    uncounted: "Left out: all other accounts and all guests.",
  },
  fields: {
    severity: "Severity",
    title: "Title",
    instructions: "What to do",
    area: "Area (optional)",
    areaHint: "Name the roads, subdivisions or reserves that it covers.",
    expiry: "Ends by itself (optional)",
    expiryHint: "In the Nation's time. Leave it empty and the alert stays up until you end it.",
    body: "More detail (optional)",
    photos: "Photos or maps (optional)",
  },
  severityHints: {
    emergency: "Act now. It covers the screen of anyone with the app open.",
    warning: "Get ready, or take care.",
    advisory: "Good to know.",
  },
  area: (area: string) => `Area: ${area}`,
  until: (when: string) => `Ends by itself ${when}`,
  editor: {
    title: "Send an alert",
    choose: "What is happening?",
    chooseHint: "You can change every word before it is sent.",
    other: "Something else",
    startAgain: "Start again",
    startAgainTitle: "Delete what you have written?",
    startAgainNote: "If you already tried to send it, look in Alerts first: it may have gone out.",
    deleteDraft: "Delete it",
    seeAlerts: "See alerts",
    confirm: "Send this alert?",
    send: "Send alert now",
    sent: "Alert sent",
    howSoon:
      "Open apps show an alert at once, and it is e-mailed. A closed app checks every 15 minutes at best, and on an iPhone often much later. The web app, and an iPhone app that was swiped away, learn nothing until opened. If lives are at risk, also phone, use the radio and knock on doors.",
  },
  startingTexts: {
    evacuationOrder: {
      title: "Evacuation order",
      instructions:
        "Leave now. Take your medicines, ID and pets. Help Elders and neighbours if you safely can. Call 911 if you cannot get out.",
    },
    evacuationAlert: {
      title: "Evacuation alert",
      instructions:
        "Be ready to leave at short notice. Pack medicines, ID and clothes, and fuel your vehicle. Tell the band office if you will need a ride.",
    },
    boilWater: {
      title: "Boil water advisory",
      instructions:
        "Keep tap water at a rolling boil for one minute before you drink it, cook with it or brush your teeth. Do the same for baby formula and ice.",
    },
    roadClosure: {
      title: "Road closure",
      instructions: "Stay off the closed road, and do not drive around barriers.",
    },
    powerOutage: {
      title: "Power outage",
      instructions:
        "Stay at least 10 metres from fallen lines. Never run a generator or barbecue indoors. Check on Elders and anyone who needs power for medical equipment.",
    },
    missingPerson: {
      title: "Missing person",
      instructions: "If you have seen this person or know where they may be, call 911.",
    },
  },
  list: {
    title: "Alerts",
    empty: "No alerts have been sent",
    emptyHint: "Once you send one, come here to update it or give the all-clear.",
  },
  control: {
    title: "Manage alert",
    updated: (when: string) => `Updated ${when}`,
    ended: (when: string) => `Ended ${when}`,
    notAnAlert: "This is not an alert that has been sent",
    view: "See it as readers do",
    asText: "For radio, text message or social media",
    restrictedText: "This alert is not public. Pass it on only to the people it is meant for.",
    copy: "Copy text",
    copied: "Copied",
    notCopied: "It could not be copied. Select the text and copy it by hand.",
  },
  delivery: {
    title: "Latest message",
    addressed: (count: number) => `Addressed to ${accounts(count)}`,
    mailed: (count: number) => `E-mailed to ${accounts(count)}`,
    waiting: (count: number) => `E-mail still on its way to ${accounts(count)}`,
    failed: (count: number) => `E-mail failed for ${accounts(count)}`,
    note: "E-mailed means that the mail server accepted it, not that it was read.",
    noMail: "No one was e-mailed, because no mail server is connected. Reach people another way.",
  },
  update: {
    open: "Send an update",
    text: "What has changed",
    sayAgain: "The severity has changed. Say what people should do now.",
    checkTitle: "Check that the title still fits.",
    confirm: "Send this update?",
    send: "Send update now",
    sent: "Update sent",
  },
  endings: {
    allClear: {
      open: "Give the all-clear",
      note: "This ends the alert and tells people that the danger has passed. It cannot be undone.",
      text: "The danger has passed.",
      send: "Send all-clear now",
      sent: "All-clear sent",
    },
    withdrawn: {
      open: "Withdraw: sent in error",
      note: "This ends the alert and tells people that it was a mistake. It does not say that they are safe, and it cannot be undone.",
      text: "Please disregard this alert.",
      send: "Withdraw it now",
      sent: "Alert withdrawn",
    },
  },
  message: "Message",
  notice: {
    title: "Send a notice",
    about: "A notice goes to the Inbox, not the feed. For an emergency, send an alert.",
    topic: "Topic",
    recipients: "Send to",
    many: "Everyone or groups",
    one: "One person",
    person: "Person",
    choosePerson: "Choose the person.",
    onlyPerson: "Goes only to the person you chose.",
    confirm: "Send this notice?",
    send: "Send notice now",
    sent: "Notice sent",
  },
};
