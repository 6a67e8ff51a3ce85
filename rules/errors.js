/** Every error code with its English text. The app translates by code, with the same `{{params}}`. */
export const ERROR_TEXT = {
  // A field
  required: "Fill this in.",
  invalid_value: "This is not a valid value.",
  unknown_field: "This field cannot be set.",
  bad_characters: "Remove the unreadable characters.",
  too_short: "Use at least {{min}} characters.",
  too_long: "Use at most {{max}} characters.",
  too_small: "Enter at least {{min}}.",
  too_big: "Enter at most {{max}}.",
  too_few: "Choose at least {{min}}.",
  too_many: "Choose at most {{max}}.",
  repeated: "Each can be chosen only once.",
  not_a_number: "Enter a number, such as 1,250.50.",
  not_whole: "Enter a whole number.",
  negative: "This cannot be below zero.",
  not_positive: "Enter more than zero.",
  ambiguous_number:
    "Is the full stop for thousands? Write 30,000 for thousands, 30.00 for decimals.",
  too_many_decimals: "Use at most two decimals.",
  number_too_large: "This number is too large.",
  bad_contact: "Enter an Ethiopian mobile number, such as 0911 234 567, or an e-mail address.",
  bad_phone: "Enter a phone number of 9 to 13 digits.",
  bad_code: "Enter the 6 digits.",
  bad_time: "Choose a valid date and time.",
  time_in_past: "Choose a time that has not passed.",
  end_before_start: "The end must come after the start.",
  account_missing: "Enter the account for every method that you accept.",
  method_not_accepted: "This payment method is not accepted here.",
  one_payer: "Name either a membership or an order.",
  whole_heads: "Order whole animals, at least 1.",
  quantity_step: "Order at least 0.5 kg, in steps of 0.25 kg.",
  unit_mismatch: "Livestock is sold by the head, and processed meat by the kg.",
  unknown_cut: "This animal has no such cut.",
  cuts_exceed_meat: "The cuts weigh {{kg}} kg more than all the meat.",
  cuts_miss_meat: "The cuts weigh {{kg}} kg less than all the meat.",
  not_an_image: "This file is not a photo that can be read. Use a JPEG, PNG or WebP.",

  // A request
  invalid: "Some fields need fixing.",
  malformed: "The request could not be read.",
  signed_out: "Sign in to continue.",
  forbidden: "You are not allowed to do this.",
  not_found: "This could not be found.",
  too_large: "This is too large to send.",
  too_often: "Too many requests. Wait a minute and try again.",
  server_error: "Something went wrong on the server. Try again.",
  id_reused: "This was already saved with other details.",
  limit_reached: "No more than {{max}} of these can be added.",

  // Signing in
  wrong_code: "That code is wrong or has expired.",
  too_many_codes: "Too many codes were requested. Try again in an hour.",
  too_many_tries: "Too many wrong tries. Ask for a new code.",
  contact_not_offered: "Codes cannot be sent to this kind of contact here.",
  code_send_failed: "The code could not be sent. Try again.",

  // Groups
  group_not_open: "This group is no longer open.",
  group_closed: "The closing date has passed.",
  group_full: "Every share is taken.",
  not_enough_shares: "Not that many shares are left. Shares left: {{left}}.",
  over_share_cap: "The maximum is {{max}} per member: half of the shares.",
  already_member: "You are already a member of this group.",
  not_a_member: "This membership has ended.",
  shares_only_grow: "Shares can be added but not given back. Withdraw to start again.",
  refund_first: "You can rejoin once the organizer has recorded your refund.",
  agreement_changed: "The agreement has changed. Read and accept the new version.",
  agreement_frozen: "The agreement cannot change once the group is funded.",
  terms_frozen: "The animal, price, shares and fee cannot change once someone has joined.",
  too_many_open_groups:
    "You have {{max}} open groups. Fund or cancel one before you create another.",
  too_many_versions: "The agreement and the price can have at most {{max}} versions.",
  extension_used: "The closing date can be extended only once.",
  extension_range: "Choose a later date, at most 14 days on.",
  cannot_release: "A member who is paid, or has a payment waiting, cannot be released.",
  barred: "The organizer released you from this group. Ask them to let you join again.",
  line_has_number: "After the name, give only the shares or a whole phone number.",
  line_has_several: "Put each person on a line of their own.",
  cannot_co_organize: "A co-organizer must be another member who uses the app.",
  two_co_organizers: "A group can have at most two co-organizers.",
  too_many_joins: "You have joined {{max}} groups in an hour. Try again later.",
  too_many_unpaid_groups:
    "You have {{max}} unpaid groups. Pay for one, or withdraw from one, first.",
  money_open:
    "Your earlier share in this group is not settled yet. Settle it with the organizer first.",
  link_wrong: "This link is not right. Ask for it again, and open all of it.",
  link_used: "This link has already been used.",
  link_expired: "This link has expired. Ask for a new one.",
  link_replaced: "A newer link has replaced this one. Ask for the latest.",
  link_withdrawn: "This link was withdrawn.",
  link_ended: "This share can no longer be passed on.",
  wrong_stage: "This cannot be done at the current stage.",
  handover_started: "Prices and weights cannot change after the first handover.",
  portions_locked: "Choices are locked once the animal is butchered.",

  // Payments
  duplicate_reference: "This reference was already submitted.",
  already_decided: "This payment has already been decided another way.",
  claim_changed: "This payment was changed after you opened it. Check it again.",
  claim_retracted: "This payment was taken back.",
  refund_too_large: "This is more than the {{amount}} ETB that is due.",

  // Handover and the shop
  slot_full: "Slot full",
  slot_passed: "This slot has already ended.",
  slot_mismatch: "Choose one of the slots offered for this kind of collection.",
  slot_in_use: "This slot has bookings.",
  slot_too_small: "More people than this have booked the slot.",
  change_the_booking: "A slot is booked. Change the booking instead.",
  code_or_collector: "Give the code or the collector's name, not both.",
  share_changed_hands: "This share has been passed on to someone else meanwhile.",
  too_many_unpaid_orders: "You have {{max}} unpaid orders. Pay for one, or cancel one, first.",
  already_handed_over: "This has already been handed over.",
  wrong_handover_code: "That is not this member's code. Tries left: {{left}}.",
  too_many_guesses:
    "Too many wrong codes for this member. Hand over by the collector's name, or wait an hour.",
  item_unavailable: "This item is no longer sold.",
  price_changed: "A price has changed. Check the new total.",
};

/** `{ code, message, params? }` for an error code. */
export function describeError(code, params) {
  const message = ERROR_TEXT[code].replace(/{{(\w+)}}/g, (_, name) => params[name]);
  return params ? { code, message, params } : { code, message };
}
