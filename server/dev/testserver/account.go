package testserver

import (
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
