package logo_test

import (
	"bytes"
	"image"
	"image/color"
	"image/jpeg"
	"image/png"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zeemplan/server/internal/apperror"
	"zeemplan/server/internal/logo"
)

func encodeTransparentPNG(t *testing.T, width, height int) []byte {
	var content bytes.Buffer
	require.NoError(t, png.Encode(&content, image.NewPaletted(image.Rect(0, 0, width, height), color.Palette{color.Transparent})))
	return content.Bytes()
}

func convertAndDecode(t *testing.T, content []byte) image.Image {
	converted, err := logo.ConvertToJPEG(content)
	require.NoError(t, err)
	decoded, err := jpeg.Decode(bytes.NewReader(converted))
	require.NoError(t, err)
	return decoded
}

func TestConvertToJPEG_FlattensTransparencyOntoWhite(t *testing.T) {
	converted := convertAndDecode(t, encodeTransparentPNG(t, 16, 16))

	assert.Equal(t, color.Gray{Y: 255}, color.GrayModel.Convert(converted.At(8, 8)))
}

func TestConvertToJPEG_DownscalesInProportionAndNeverUpscales(t *testing.T) {
	for size, expectedSize := range map[image.Point]image.Point{
		{1800, 300}: {900, 150}, {300, 900}: {150, 450}, {120, 40}: {120, 40}, {5000, 1}: {900, 1},
	} {
		assert.Equal(t, expectedSize, convertAndDecode(t, encodeTransparentPNG(t, size.X, size.Y)).Bounds().Size())
	}
}

func TestConvertToJPEG_AppliesTheEXIFOrientation(t *testing.T) {
	// An APP1 segment with the single tag Orientation (0x0112) = 6: rotate 90° clockwise.
	const exifSegment = "\xff\xe1\x00\x22Exif\x00\x00MM\x00\x2a\x00\x00\x00\x08" +
		"\x00\x01\x01\x12\x00\x03\x00\x00\x00\x01\x00\x06\x00\x00\x00\x00\x00\x00"
	const startMarkerLength = 2
	var landscape bytes.Buffer
	require.NoError(t, jpeg.Encode(&landscape, image.NewGray(image.Rect(0, 0, 120, 40)), nil))

	converted := convertAndDecode(t, slices.Insert(landscape.Bytes(), startMarkerLength, []byte(exifSegment)...))

	assert.Equal(t, image.Pt(40, 120), converted.Bounds().Size())
}

func TestConvertToJPEG_RejectsUnusableFiles(t *testing.T) {
	for name, testCase := range map[string]struct {
		content        []byte
		expectedReason string
	}{
		"SVG":                {[]byte("<svg/>"), "invalid_image"},
		"truncated PNG":      {encodeTransparentPNG(t, 16, 16)[:70], "invalid_image"},
		"over 25 megapixels": {encodeTransparentPNG(t, 5001, 5000), "image_too_large"},
	} {
		_, err := logo.ConvertToJPEG(testCase.content)

		var rejection *apperror.Error
		require.ErrorAs(t, err, &rejection, name)
		assert.Equal(t, []apperror.Field{{Field: "file", Reason: testCase.expectedReason}}, rejection.Fields, name)
	}
}
