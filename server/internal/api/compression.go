package api

import (
	"net/http"

	"github.com/klauspost/compress/gzhttp"
	"github.com/klauspost/compress/gzip"
)

// compressedContentTypes are the formats that are already compressed.
var compressedContentTypes = []string{
	"application/pdf", "application/zip", "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet", "image/jpeg", "image/png",
}

// CompressResponses wraps handler in gzip. Its compressor is faster than that of Echo's middleware.
func CompressResponses(handler http.Handler) (http.Handler, error) {
	wrapHandler, err := gzhttp.NewWrapper(
		gzhttp.CompressionLevel(gzip.BestSpeed), gzhttp.EnableZstd(false), gzhttp.ExceptContentTypes(compressedContentTypes))
	if err != nil {
		return nil, err
	}
	return wrapHandler(handler), nil
}
