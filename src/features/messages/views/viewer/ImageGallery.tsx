import type { ReactElement, Ref } from "react";
import { useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { Gallery, type GalleryRefType, type VerticalPullOptions } from "react-native-zoom-toolkit";

import type { ImageViewerViewModel } from "@/features/messages/viewModels/useImageViewerViewModel";
import type { Message } from "@/services/api/schema";

import { GalleryPage } from "./GalleryPage";

const MAX_ZOOM_SCALE = 5;
const CLOSING_PULL_DISTANCE = 100;

interface ImageGalleryProps {
  ref: Ref<GalleryRefType>;
  message: Message;
  initialIndex: number;
  viewModel: ImageViewerViewModel;
}

/** The viewer's gestures: pinch, double tap, pan, swipe to another image and swipe down to close. */
export function ImageGallery({
  ref,
  message,
  initialIndex,
  viewModel,
}: ImageGalleryProps): ReactElement {
  const zoomScale = useSharedValue(1);
  const pullDistance = useSharedValue(0);
  // A worklet copies every value that it references, so it must not reference viewModel.
  const { closeViewer } = viewModel;

  const trackZoomScale = ({ scale }: { scale: number }): void => {
    "worklet";
    zoomScale.set(scale);
  };

  const closeAfterPull = ({ translateY, released }: VerticalPullOptions): void => {
    "worklet";
    // After the release translateY animates to 0, or jumps there under Reduce Motion.
    if (!released) {
      pullDistance.set(translateY);
    } else if (pullDistance.get() > CLOSING_PULL_DISTANCE) {
      pullDistance.set(0);
      scheduleOnRN(closeViewer);
    }
  };

  return (
    <Gallery
      ref={ref}
      data={message.images}
      keyExtractor={(image) => image.id}
      renderItem={(image) => (
        <GalleryPage
          image={image}
          severity={message.severity}
          zoomScale={zoomScale}
          viewModel={viewModel}
        />
      )}
      initialIndex={initialIndex}
      // The current image and its neighbors: each takes up to 59 MB when decoded.
      windowSize={3}
      gap={16}
      maxScale={MAX_ZOOM_SCALE}
      tapOnEdgeToItem={false}
      onIndexChange={viewModel.selectImage}
      onTap={viewModel.toggleControls}
      onUpdate={trackZoomScale}
      onVerticalPull={closeAfterPull}
    />
  );
}
