package api

import (
	"io"

	"github.com/goccy/go-json"
	"github.com/oapi-codegen/runtime"
)

// The codec is process-wide and not synchronized, so it is set before any server starts.
func init() { runtime.SetJSONCodec(responseCodec{}) }

// responseCodec writes responses with go-json, which encodes a long list in half the time of
// encoding/json.
type responseCodec struct{ runtime.StdJSONCodec }

func (responseCodec) MarshalWrite(writer io.Writer, value any) error {
	return json.NewEncoder(writer).Encode(value)
}

// UnmarshalRead only completes runtime.StreamingJSONCodec: jsonBodyBinder decodes the requests.
func (responseCodec) UnmarshalRead(reader io.Reader, value any) error {
	return json.NewDecoder(reader).Decode(value)
}
