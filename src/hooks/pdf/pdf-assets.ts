import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { TRANSIENT_QUERY } from "@/api/query-client";
import { queryKeys } from "@/api/query-keys";
import type { Schemas } from "@/api/types";
import { useAccount } from "@/context/account-context";
import { getMediaFileName } from "@/device/media-cache";
import { loadPdfFonts, loadPdfImage } from "@/device/pdf-assets";
import type { PdfFonts } from "@/utils/pdf/document-styles";

type ProgramAssets = {
  fonts: PdfFonts;
  itemImages: string[][];
  hasMissingImages: boolean;
};

// These queries read local files, so they also run offline.
const ASSET_QUERY = {
  ...TRANSIENT_QUERY,
  networkMode: "always",
  staleTime: Infinity,
  retry: false,
} as const;

async function loadProgramAssets(
  userId: string,
  itemUrls: string[][],
  signal: AbortSignal
): Promise<ProgramAssets> {
  const itemImages: string[][] = [];
  // One item at a time bounds the memory that decoded images take.
  for (const urls of itemUrls) {
    if (signal.aborted) break;
    const images = await Promise.all(
      urls.map((url) => loadPdfImage(userId, url))
    );
    itemImages.push(images.filter((image) => image !== null));
  }
  return {
    fonts: await loadPdfFonts(),
    itemImages,
    hasMissingImages: itemImages.flat().length < itemUrls.flat().length,
  };
}

function useProgramAssets({
  items,
}: Schemas["Program"]): UseQueryResult<ProgramAssets> {
  const { userId } = useAccount();
  const itemUrls = items.map(({ exercise }) => exercise.imageUrls);
  return useQuery({
    ...ASSET_QUERY,
    queryKey: queryKeys.pdfImages(
      itemUrls.map((urls) => urls.map(getMediaFileName).join())
    ),
    queryFn: ({ signal }) => loadProgramAssets(userId, itemUrls, signal),
  });
}

function usePdfFonts(): UseQueryResult<PdfFonts> {
  return useQuery({
    ...ASSET_QUERY,
    queryKey: queryKeys.pdfFonts,
    queryFn: loadPdfFonts,
  });
}

export { usePdfFonts, useProgramAssets };
