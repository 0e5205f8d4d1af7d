import type { Story, StorySlide } from '@/src/api/generated/sdk';

export interface PlaylistEntry {
  story: Story;
  slide: StorySlide;
  slideIndex: number;
}

/** Lists the slides of all `stories` in the order in which they play. */
export function createPlaylist(stories: readonly Story[]): PlaylistEntry[] {
  return stories.flatMap((story) =>
    story.slides.map((slide, slideIndex) => ({ story, slide, slideIndex })),
  );
}
