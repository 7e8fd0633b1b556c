package testserver

import (
	"bytes"
	"image"
	"image/png"
	"net/http"
	"net/url"
	"regexp"
	"slices"

	"github.com/stretchr/testify/require"
)

// PostLogin attempts to sign in.
func (s *Server) PostLogin(email, password string) Response {
	return s.NewAnonymousClient().Post("/auth/login", JSON{"email": email, "password": password})
}

// SubmitForm posts form to an account page as a browser on that page does.
func (s *Server) SubmitForm(path string, form url.Values) Response {
	return s.NewAnonymousClient().WithHeader("Sec-Fetch-Site", "same-origin").PostForm(path, form)
}

// PostForm sends a URL-encoded form.
func (c Client) PostForm(path string, form url.Values) Response {
	return c.WithHeader("Content-Type", "application/x-www-form-urlencoded").Post(path, []byte(form.Encode()))
}

// GetEmailedPath returns the path and query of the latest link to this server that email received.
func (s *Server) GetEmailedPath(email string) string {
	linkPattern := regexp.MustCompile(regexp.QuoteMeta(s.URL) + `(/\S+)`)
	for _, message := range slices.Backward(s.DeliverMessages()) {
		if match := linkPattern.FindStringSubmatch(message.Body); match != nil && message.To == email {
			return match[1]
		}
	}
	require.FailNow(s.t, "no link was e-mailed to "+email)
	return ""
}

// UploadLogo gives the company a small black logo.
func (c Company) UploadLogo() {
	var content bytes.Buffer
	require.NoError(c.server.t, png.Encode(&content, image.NewGray(image.Rect(0, 0, 40, 20))))
	c.Admin.SendFile(http.MethodPut, "/company/logo", "logo.png", content.Bytes()).RequireSuccess()
}
