import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { File } from "expo-file-system";
import { ImageManipulator } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";

import { startOutbox } from "../../../outbox/sender";
import { restoreSession } from "../../../store/session";
import { NO_REPLY, refusal, renderScreen, settle } from "../../../testing";
import { sampleReplies } from "../../../testing/samples";
import MyPaymentsScreen from "../track/MyPaymentsScreen";
import PayScreen from "../pay/PayScreen";

jest.mock("expo-image-picker", () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));

const { user, bills } = sampleReplies("bills");
const [payment] = bills.waiting.contributions;
const RECEIPT = `/contributions/${payment.id}/receipt`;
const UPLOAD = `POST ${RECEIPT}`;
const HEIC = { assets: [{ uri: "file:///cache/IMG_1.heic", width: 3024, height: 4032 }] };
const JPEG = btoa("a small sample JPEG");
const nodeFormData = global.FormData;
let context;

// Jest loads axios beside Node's FormData, so the phone's needs a tag to be known as one.
class PhoneFormData extends jest.requireActual("react-native/Libraries/Network/FormData").default {
  [Symbol.toStringTag] = "FormData";
}

beforeEach(() => {
  jest.clearAllMocks();
  global.FormData = PhoneFormData;
  // Only a lower quality than the first gets under the size limit.
  const saveAsync = async ({ compress, format }) => ({
    base64: compress < 0.7 && format === "jpeg" ? JPEG : "A".repeat(400_000),
  });
  context = {
    resize: jest.fn(() => context),
    renderAsync: async () => ({ saveAsync, release() {} }),
    release() {},
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(HEIC);
});

afterAll(() => {
  global.FormData = nodeFormData;
});

const open = (Screen, replies, contributions = []) =>
  renderScreen(Screen, {
    user,
    params: { membershipId: bills.waiting.id },
    replies: {
      [`GET /memberships/${bills.waiting.id}`]: { ...bills.waiting, contributions },
      "POST /contributions": payment,
      ...replies,
    },
  });

async function press(name) {
  fireEvent.press(await screen.findByRole("button", { name }));
  await settle();
}

async function submit() {
  fireEvent.changeText(screen.getByLabelText("Reference"), "EA47CKG7T3");
  await press("Submit payment");
  await press("Confirm");
}

async function attachLater(upload) {
  const server = await open(MyPaymentsScreen, { [UPLOAD]: upload }, [payment]);
  await press("Add receipt");
  await press("Choose photo");
  return server;
}

test("the camera is asked for only on attach, and a denial still allows submitting", async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  const server = await open(PayScreen);
  expect(ImagePicker.requestCameraPermissionsAsync).not.toHaveBeenCalled();
  await press("Take photo");
  expect(screen.getByText(/may not use the camera/)).toBeTruthy();
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
  await submit();
  expect(server.sent("POST /contributions")).toHaveLength(1);
  expect(server.sent(UPLOAD)).toEqual([]);
});

test("a HEIC goes up after the payment as a small JPEG, in multipart from a file uri", async () => {
  let part;
  let content;
  await open(PayScreen, {
    [UPLOAD]: ({ body }) => {
      [part] = body.getParts();
      content = new File(part.uri).base64Sync();
      return payment;
    },
  });
  await press("Choose photo");
  expect(context.resize).toHaveBeenCalledWith({ height: 1600 });
  await submit();
  await waitFor(() => expect(content).toBe(JPEG));
  expect(part).toMatchObject({
    uri: expect.stringMatching(/^file:\/\//),
    headers: {
      "content-disposition": 'form-data; name="receipt"; filename="receipt.jpg"',
      "content-type": "image/jpeg",
    },
  });
  await waitFor(() => expect(new File(part.uri).exists).toBe(false));
});

test("a photo taken while Android had shut the app down is recovered", async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchCameraAsync.mockReturnValue(new Promise(() => {}));
  await open(PayScreen);
  await press("Take photo");
  screen.unmount();

  ImagePicker.getPendingResultAsync.mockResolvedValue(HEIC);
  await open(PayScreen);
  expect(await screen.findByText("Photo attached")).toBeTruthy();
});

test("an upload shows its progress", async () => {
  let finish;
  await attachLater(({ config }) => {
    config.onUploadProgress({ progress: 0.4 });
    return new Promise((resolve) => (finish = resolve));
  });
  expect(await screen.findByText("Sending the receipt photo: 40%")).toBeTruthy();
  finish(payment);
  await waitFor(() => expect(screen.queryByText(/Sending the receipt/)).toBeNull());
});

test("a failed upload leaves the payment standing, and goes by itself after a restart", async () => {
  const server = await attachLater(NO_REPLY);
  expect(await screen.findByText(/Your payment is saved/)).toBeTruthy();

  server.reply({ [UPLOAD]: payment });
  await act(restoreSession);
  let stop;
  await act(async () => (stop = startOutbox()));
  await waitFor(() => expect(screen.queryByText(/photo/)).toBeNull());
  stop();
  expect(server.sent(UPLOAD)).toHaveLength(2);
});

test("a photo that the server refuses shows the reason, and can be replaced", async () => {
  await attachLater(refusal(400, "invalid", { fields: { receipt: "not_an_image" } }));
  expect(await screen.findByText(/not a photo that can be read/)).toBeTruthy();
  expect(screen.getByRole("button", { name: "Add receipt" })).toBeTruthy();
});

test("a saved receipt is fetched with the bearer token, and can be pinched", async () => {
  const bytes = Uint8Array.from({ length: 20_000 }, (_, index) => index % 251);
  const server = await open(MyPaymentsScreen, { [`GET ${RECEIPT}`]: bytes.buffer }, [
    { ...payment, receiptUrl: `${RECEIPT}?at=1` },
  ]);
  await press("View receipt");
  expect(screen.getByRole("img").props.source.uri).toBe(
    `data:image/jpeg;base64,${btoa(String.fromCharCode(...bytes))}`,
  );
  expect(server.requests.at(-1).headers.Authorization).toBe("Bearer bearer-1");

  const frame = screen.getByTestId("zoom-frame");
  const fingers = (...xs) => ({
    nativeEvent: { touches: xs.map((pageX) => ({ pageX, pageY: 0 })) },
  });
  fireEvent(frame, "layout", { nativeEvent: { layout: { width: 300, height: 600 } } });
  fireEvent(frame, "responderStart", fingers(100, 200));
  fireEvent(frame, "responderMove", fingers(50, 250));
  // The finger that stays drags the picture as far as its edge, and no further.
  fireEvent(frame, "responderMove", fingers(50));
  fireEvent(frame, "responderMove", fingers(290));
  expect(screen.getByTestId("zoom-picture")).toHaveStyle({
    transform: [{ translateX: 150 }, { translateY: 0 }, { scale: 2 }],
  });
});
