export default {
  tabs: { Today: 'Today', History: 'History', Charts: 'Charts', More: 'More' },
  sections: 'Sections',
  addEntry: 'Add entry',
  reload: 'Try again',
  more: {
    groups: { diary: 'Diary', reading: 'Reading', formula: 'Getting formula', app: 'App' },
    Children: { title: 'Children', detail: 'Add a profile' },
    Cards: { title: 'Allergy cards', detail: 'For carers, wallets and restaurants' },
    Reports: { title: 'Reports', detail: 'A PDF for the doctor' },
    Growth: { title: 'Growth', detail: 'Weight, height and head over time' },
    Resources: { title: 'Resources', detail: 'Weekly tips by age' },
    Recipes: { title: 'Recipes', detail: 'Allergy-friendly, with your favourites' },
    Products: { title: 'Products', detail: 'Formulas and their nutrition' },
    Pharmacies: { title: 'Pharmacy finder', detail: 'The nearest that stock them' },
    Coverage: { title: 'Coverage help', detail: 'Insurance and reimbursement' },
    Settings: { title: 'Settings', detail: 'Units, account and backup', value: '{{units}} units, account and backup' },
  },
  trouble: {
    otherTab: {
      title: 'The diary is open in another tab',
      message:
        'It can be open in one tab at a time, which keeps your entries safe. Go back to that tab, or close it and this one will open the diary.',
    },
    insecure: {
      title: 'This address cannot keep a diary',
      message: 'Browsers store a diary only for https addresses and for localhost. Open the app at one of those.',
    },
    newer: {
      title: 'This diary needs a newer app',
      message: 'It was last opened by a newer release. Nothing in it has been changed. Update the app to open it.',
    },
    unopened: {
      title: 'The diary could not be opened',
      message:
        'Nothing in it has been changed. Check that the device has free space, and that this is not a private window.',
    },
    unloaded: {
      title: 'This part of the app could not be loaded',
      message: 'Connect to the internet and try again. Everything you saved is still in the diary.',
    },
    crash: {
      title: 'Something went wrong',
      message: 'Everything you saved is still in the diary.',
    },
  },
} as const;
