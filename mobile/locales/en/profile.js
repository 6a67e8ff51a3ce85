export default {
  name: "Your name",
  city: "City",
  phone: "Phone number",
  phoneHint: "For organizers to reach you. It does not change how you sign in.",
  edit: "Edit profile",
  saved: "Profile saved",
  pastGroups: "Past groups",
  passedOn: "You passed your share on. See your payments",
  noPastGroups: "No past groups yet",
  noPastGroupsHint: "Groups appear here once they are completed or cancelled.",
  operator: "Operator panel",
  notices: "Show notices",
  noticesHint: "A short message while the app is open, when a payment or group changes.",
  signOut: "Sign out",
  everywhere: "Sign out everywhere",
  everywhereTitle: "Sign out everywhere?",
  everywhereMessage:
    "Use this if a phone is lost. Every phone is signed out, this one too, and needs a new code to come back.",
  signOutTitle: "Sign out?",
  signOutMessage:
    "Saved data and unsent forms are removed from this phone. Your groups and payments stay in your account.",
};
