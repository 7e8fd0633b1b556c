package api

import (
	"io"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

var compressibleBody = strings.Repeat("0123456789", 10_000)

// requestCompressed requests handler's response with gzip, as phones and browsers do.
func requestCompressed(t *testing.T, handler http.HandlerFunc, header http.Header) *http.Response {
	compressingHandler, err := CompressResponses(handler)
	require.NoError(t, err)
	server := httptest.NewServer(compressingHandler)
	t.Cleanup(server.Close)
	request, err := http.NewRequestWithContext(t.Context(), http.MethodGet, server.URL, nil)
	require.NoError(t, err)
	request.Header = header
	request.Header.Set("Accept-Encoding", "gzip")
	response, err := server.Client().Do(request)
	require.NoError(t, err)
	return response
}

func newBodyHandler(contentType string) http.HandlerFunc {
	return func(writer http.ResponseWriter, request *http.Request) {
		writer.Header().Set("Content-Type", contentType)
		http.ServeContent(writer, request, "", time.Time{}, strings.NewReader(compressibleBody))
	}
}

func TestCompressResponses_SkipsFormatsThatAreCompressedInside(t *testing.T) {
	for contentType, expectedEncoding := range map[string]string{
		"application/json": "gzip", "text/javascript; charset=utf-8": "gzip", "application/zip": "", "application/pdf": "",
	} {
		response := requestCompressed(t, newBodyHandler(contentType), http.Header{})
		require.NoError(t, response.Body.Close())

		assert.Equal(t, expectedEncoding, response.Header.Get("Content-Encoding"), contentType)
	}
}

func TestCompressResponses_LeavesARangeUncompressed(t *testing.T) {
	response := requestCompressed(t, newBodyHandler("text/javascript"), http.Header{"Range": {"bytes=5000-"}})
	defer func() { _ = response.Body.Close() }()

	body, err := io.ReadAll(response.Body)

	require.NoError(t, err)
	assert.Equal(t, compressibleBody[5000:], string(body))
}

func TestCompressResponses_BreaksTheConnectionOfAnAbortedDownload(t *testing.T) {
	response := requestCompressed(t, func(writer http.ResponseWriter, _ *http.Request) {
		writer.Header().Set("Content-Type", "application/zip")
		_, _ = io.WriteString(writer, compressibleBody)
		panic(http.ErrAbortHandler)
	}, http.Header{})
	defer func() { _ = response.Body.Close() }()

	_, err := io.ReadAll(response.Body)

	assert.ErrorIs(t, err, io.ErrUnexpectedEOF)
}
