// Sample inboxes for the tests and the benchmark. Every name and number is invented.

import { formatBirr } from "../../money.js";

export const abyssinia = (name, { cents = 900_000, balance = "21,310.00" } = {}) =>
  `Dear SAMPLE, your account 5*01 was credited with ETB ${formatBirr(cents)} by ${name}. Available Balance: ETB ${balance}. Bank of Abyssinia.`;

export const telebirr = (name, reference, { cents = 900_000, on = "05/01/2027 08:15:09" } = {}) =>
  `Dear Sample\nYou have received ETB ${formatBirr(cents)} from ${name}(2519****0409) on ${on}. Your transaction number is ${reference}. Your current E-Money Account balance is ETB 23,918.06.\nThank you for using telebirr\nEthio telecom`;

export const cbe = (name, token = "v2-hfHCxSample0001aBcDe", { cents = 900_000 } = {}) =>
  `Dear Sample You have received ETB ${formatBirr(cents)} from account 1****3318 (${name}) to your account 1****0001. Your current balance is ETB12,310.00. Thanks for Banking with CBE. https://mbreciept.cbe.com.et/${token}`;

export const ahaduAlert = (time = "08:15:40", balance = "12,310.00") =>
  `Dear Customer, Your A/C 00120***44010001 has been Credited with ETB 9000 ON 05-JAN-27 ${time} AM. Available Balance:${balance}. Thanks, Ahadu Bank!`;

export const ahaduNotice = (name, reference = "EC100077310452", time = "08:15:09") =>
  `Ref: ${reference} : Dear SAMPLE ORGANIZER, you have successfully received ETB. 9000 from ${name} on Tue Jan 05 ${time} EAT 2027.Thank you! Ahadu Bank`;
