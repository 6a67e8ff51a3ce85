import assert from "node:assert/strict";
import { test } from "node:test";
import { readPaste } from "./inbox.js";

// Sample wordings, model-written. Each tells of 9,000 birr.
const read = (text) => readPaste(text).received[0];
const CREDITED = "Dear Sample Abebe, your account 1****0001 has been credited with ETB 9,000.00";

test("the sender is found wherever a wording puts them", () => {
  for (const text of [
    `${CREDITED} by Meron Alemu Available Balance: ETB 1.00`,
    `${CREDITED} from 1000000348052-Meron Alemu. Ref FT27005H3K8D.`,
    `${CREDITED} from Meron Alemu-ETB-3318 on 05/01/2027.`,
    `${CREDITED} from A/C 1****3318 (Meron Alemu).`,
    `${CREDITED} by transfer from Meron Alemu via Mobile Banking.`,
    `${CREDITED} by Mobile Banking from Meron Alemu.`,
    `${CREDITED} from Awash Bank, sender: Meron Alemu, Ref FT27005H3K8D.`,
    `${CREDITED} from Awash Bank (Meron Alemu) on 05/01/2027.`,
    `${CREDITED} by Meron Alemu &/OR Abel Tola. Thank you.`,
    `${CREDITED} from telebirr wallet 251900000409 - Meron Alemu with reference EA5SAMPLE1.`,
    `${CREDITED}. Sender name: Meron Alemu. Your balance is ETB 1.00.`,
    `${CREDITED}. Your balance is ETB 1.00. Sender: Meron Alemu. Thank you.`,
    `${CREDITED} from "Meron Alemu" today.`,
    "Dear Sample\nMeron Alemu has sent you ETB 9,000.00.",
    "Dear Sample Abebe Kassa, Meron Alemu deposited ETB 9,000.00 into your account.",
    "Meron Alemu sent you 9,000.00 Birr. Txn ID EA5SAMPLE1.",
    "Credit alert\nAmount: ETB 9,000.00\nFrom: Meron Alemu\nBranch: Bole\nBalance: ETB 1.00",
    "Dear Customer, Birr 9,000.00 Inward RTGS transfer from Meron Alemu has been made to A/c No. 133xxxxxxx4410.",
    "ETB 9,000.00 sent by Meron Alemu on 05/01/2027 08:15:09. Ref FT27005H3K8D.",
    "ውድ አበበ ከበደ\nከMeron Alemu 9,000.00 ብር ተቀብለዋል።",
    "ውድ ከበደ፣ 9,000.00 ብር ከ Meron Alemu በቴሌብር ተቀብለዋል።",
  ]) {
    assert.equal(read(text)?.name, "Meron Alemu", text);
  }
});

test("titles, initials and shortened names stay whole", () => {
  for (const name of [
    "Dr. Abel T. Roba",
    "W/RO SABA G/MARIAM",
    "Yonas G.Mariam",
    "Yonas G/ Mariam",
  ])
    assert.equal(
      read(`${CREDITED} from ${name}. Your balance is ETB 1.00.`).name.replace(/ /g, ""),
      name.replace(/ /g, ""),
    );
  assert.equal(read("ውድ ደንበኛ\nከወ/ሮ ከበቡሽ በቀለ 9,000.00 ብር ተቀብለዋል።").name, "ወ/ሮ ከበቡሽ በቀለ");
});

test("a bank, a channel or the reader is no sender", () => {
  for (const text of [
    `${CREDITED}.`,
    `${CREDITED} from other bank with reference 109P2PI252120016.`,
    `${CREDITED} by Transaction ID 270104200974749.`,
    `${CREDITED} from Dashen on 05/01/2027.`,
    `${CREDITED} by TeleBirr C2B to Awash.`,
    "You have received ETB 9,000.00 from Oromia International Bank to your telebirr Account 251900098857 - Sample Abebe.",
  ]) {
    assert.deepEqual([read(text).name, read(text).phone], [null, null], text);
  }
});

test("a phone keeps its mask, and a date its time in Addis Ababa", () => {
  const from = (rest) => read(`You have received ETB 9,000.00 from Meron Alemu${rest}.`);
  assert.deepEqual(
    ["(2519****0409)", " 251700***918", " (0900****79)"].map((phone) => from(phone).phone),
    ["9****0409", "700***918", "900****79"],
  );
  for (const when of [
    "05/01/2027 13:06:00",
    "5/1/27 at 1:06 PM",
    "2027-01-05 at 13:06",
    "05-JAN-27 01:06:00 PM",
    "Tue Jan 05 13:06:00 EAT 2027",
    "January 5, 2027 1:06 pm",
    "5th Jan 2027, 13:06",
  ]) {
    const { day, at } = from(` on ${when}`);
    assert.deepEqual([day, at], ["2027-01-05", Date.parse("2027-01-05T10:06:00Z")], when);
  }
});
