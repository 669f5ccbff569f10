import { useState } from "react";
import { StyleSheet } from "react-native";
import { act, fireEvent, screen } from "@testing-library/react-native";
import clamp from "lodash/clamp";
import {
  fireGestureHandler,
  getByGestureTestId,
} from "react-native-gesture-handler/jest-utils";

import { findLabeled, press, waitFor } from "../support/actions";
import { admin, createAssignment, launchApp } from "../support/app";
import { native } from "../support/nativeModules";

const { createIssue, logWork, uploadPhoto } = globalThis.serverSide;

const VIEWER_LAYOUT = { width: 390, height: 700 };

async function openViewer({ worker, workOrder }) {
  await launchApp({ client: worker, path: `work-orders/${workOrder.id}` });
  await press("View photo 1");
  return findLabeled("Photo 1 of 1");
}

async function viewLogPhoto() {
  const { worker, workOrder } = await createAssignment();
  await logWork(worker, workOrder, { photoKeys: [await uploadPhoto(worker)] });
  return openViewer({ worker, workOrder });
}

function layOutViewer() {
  const [frame] = screen.UNSAFE_root.findAll(
    ({ props }) => props.onLayout && props.children?.props?.maxScale,
  );
  act(() =>
    fireEvent(frame, "layout", { nativeEvent: { layout: VIEWER_LAYOUT } }),
  );
}

describe("the photo viewer", () => {
  test("keeps the download in the disk cache", async () => {
    expect((await viewLogPhoto()).props.cachePolicy).toBe("disk");
  });

  test("is filled by the photo", async () => {
    const image = await viewLogPhoto();
    layOutViewer();
    expect(image).toHaveStyle(VIEWER_LAYOUT);
  });

  test("decodes a photo of ours at full size", async () => {
    expect((await viewLogPhoto()).props.allowDownscaling).toBe(false);
  });

  test("downscales a photo from another host", async () => {
    const { worker } = await createAssignment();
    const issue = await createIssue(admin, {
      photoUrls: ["https://residents.example/1.jpg"],
    });
    const workOrder = await admin.post(`/issues/${issue.id}/convert`, {
      assigneeIds: [worker.member.id],
    });
    const image = await openViewer({ worker, workOrder });
    expect(image.props.allowDownscaling).toBe(true);
  });
});

describe("a pinch in the photo viewer", () => {
  const reanimated = jest.requireMock("react-native-reanimated");
  const createSharedValue = reanimated.useSharedValue;

  // Reanimated's mock makes a new shared value on each render, and its clamp returns nothing.
  function useStableSharedValue(initialValue) {
    return useState(() => createSharedValue(initialValue))[0];
  }

  beforeAll(() => {
    jest
      .spyOn(reanimated, "useSharedValue")
      .mockImplementation(useStableSharedValue);
    jest.spyOn(reanimated, "clamp").mockImplementation(clamp);
  });

  afterAll(() => {
    reanimated.useSharedValue.mockRestore();
    reanimated.clamp.mockRestore();
  });

  test("enlarges the photo", async () => {
    const image = await viewLogPhoto();
    act(() =>
      fireGestureHandler(getByGestureTestId("pinch"), [
        { scale: 1 },
        { scale: 1 },
        { scale: 2.5 },
      ]),
    );
    layOutViewer();
    const zoomedView = screen.getByTestId("root");
    expect(zoomedView).toContainElement(image);
    expect(StyleSheet.flatten(zoomedView.props.style).transform).toContainEqual(
      { scale: 2.5 },
    );
  });
});

test("signing out empties the photos' disk cache", async () => {
  await launchApp({ client: admin });
  await press("Open menu");
  await press("Sign out");
  await waitFor(() => expect(native.image.clearDiskCache).toHaveBeenCalled());
});
