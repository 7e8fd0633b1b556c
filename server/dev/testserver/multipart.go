package testserver

import (
	"bytes"
	"mime/multipart"

	"github.com/stretchr/testify/require"
)

// SendFile sends content as the multipart part "file".
func (c Client) SendFile(method, path, fileName string, content []byte) Response {
	var body bytes.Buffer
	writer := multipart.NewWriter(&body)
	part, err := writer.CreateFormFile("file", fileName)
	require.NoError(c.server.t, err)
	_, err = part.Write(content)
	require.NoError(c.server.t, err)
	require.NoError(c.server.t, writer.Close())
	return c.WithHeader("Content-Type", writer.FormDataContentType()).Send(method, path, body.Bytes())
}
