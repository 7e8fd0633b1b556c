// Package logo converts an uploaded image to the JPEG that invoices embed.
package logo

import (
	"bytes"
	"image"
	"image/jpeg"
	_ "image/png" // Registers the PNG decoder.

	"github.com/disintegration/imaging"
	"golang.org/x/image/draw"

	"zeemplan/server/internal/apperror"
)

const (
	maxPixelCount = 25_000_000
	// maxSideLength bounds the scaler's memory, which grows with the longer side.
	maxSideLength   = 25_000
	maxStoredWidth  = 900
	maxStoredHeight = 450
	jpegQuality     = 90
)

// ConvertToJPEG flattens a PNG or JPEG onto white, applies a JPEG's EXIF orientation and downscales
// it. Errors name the field "file".
func ConvertToJPEG(content []byte) ([]byte, error) {
	source, err := decodeImage(content)
	if err != nil {
		return nil, err
	}
	target := image.NewRGBA(calculateStoredBounds(source.Bounds().Size()))
	draw.Draw(target, target.Bounds(), image.White, image.Point{}, draw.Src)
	draw.BiLinear.Scale(target, target.Bounds(), source, source.Bounds(), draw.Over, nil)
	var output bytes.Buffer
	err = jpeg.Encode(&output, target, &jpeg.Options{Quality: jpegQuality})
	return output.Bytes(), err
}

// decodeImage checks the dimensions in the header before it allocates any pixels.
func decodeImage(content []byte) (image.Image, error) {
	header, format, err := image.DecodeConfig(bytes.NewReader(content))
	if err != nil || (format != "png" && format != "jpeg") || min(header.Width, header.Height) == 0 {
		return nil, apperror.Invalid("file", "invalid_image", "must be a PNG or JPEG image")
	}
	if max(header.Width, header.Height) > maxSideLength || header.Width*header.Height > maxPixelCount {
		return nil, apperror.Invalid("file", "image_too_large", "must have at most %d pixels and %d per side, got %d x %d",
			maxPixelCount, maxSideLength, header.Width, header.Height)
	}
	source, err := imaging.Decode(bytes.NewReader(content), imaging.AutoOrientation(true))
	if err != nil {
		return nil, apperror.Invalid("file", "invalid_image", "cannot be decoded: %s", err)
	}
	return source, nil
}

func calculateStoredBounds(size image.Point) image.Rectangle {
	width, height := float64(size.X), float64(size.Y)
	scale := min(1, maxStoredWidth/width, maxStoredHeight/height)
	return image.Rect(0, 0, max(1, int(width*scale+0.5)), max(1, int(height*scale+0.5)))
}
