package sms_test

import (
	"io"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zeemplan/server/internal/config"
	"zeemplan/server/internal/sms"
)

func startGateway(t *testing.T, handler http.HandlerFunc) sms.SmsSender {
	gateway := httptest.NewServer(handler)
	t.Cleanup(gateway.Close)
	sender, err := sms.NewSender(config.Messages{SMSGatewayURL: gateway.URL, SMSGatewayToken: "secret"})
	require.NoError(t, err)
	return sender
}

func TestSend_PostsTheMessageWithTheToken(t *testing.T) {
	var authorization string
	var body []byte
	sender := startGateway(t, func(_ http.ResponseWriter, request *http.Request) {
		authorization = request.Header.Get("Authorization")
		body, _ = io.ReadAll(request.Body)
	})

	require.NoError(t, sender.Send(t.Context(), "+31612345678", "Tot morgen"))

	assert.Equal(t, "Bearer secret", authorization)
	assert.JSONEq(t, `{"to": "+31612345678", "body": "Tot morgen"}`, string(body))
}

func TestSend_FailsUnlessTheStatusIs2xx(t *testing.T) {
	for status, expectedText := range map[int]string{http.StatusFound: "status 302", http.StatusBadGateway: "status 502"} {
		sender := startGateway(t, func(writer http.ResponseWriter, _ *http.Request) {
			writer.Header().Set("Location", "/login")
			writer.WriteHeader(status)
		})

		assert.ErrorContains(t, sender.Send(t.Context(), "+31612345678", "Tot morgen"), expectedText)
	}
}

func TestNewSender_ReturnsNilWithoutAGateway(t *testing.T) {
	sender, err := sms.NewSender(config.Messages{})

	require.NoError(t, err)
	assert.Nil(t, sender)
}

func TestNewSender_RejectsARelativeURL(t *testing.T) {
	_, err := sms.NewSender(config.Messages{SMSGatewayURL: "/send"})

	assert.ErrorContains(t, err, "SMS_GATEWAY_URL")
}

func TestMeasureText_CountsParts(t *testing.T) {
	for text, expectedCount := range map[string]int{
		strings.Repeat("a", 160):       1,
		strings.Repeat("a", 161):       2,
		strings.Repeat("a", 307):       3,
		strings.Repeat("a", 159) + "€": 2,
		strings.Repeat("€", 153):       3,
		strings.Repeat("a", 69) + "ë":  1,
		strings.Repeat("a", 70) + "’":  2,
		strings.Repeat("a", 134) + "ï": 3,
		strings.Repeat("a", 69) + "😀":  2,
	} {
		assert.Equal(t, expectedCount, sms.MeasureText(text).PartCount, text)
	}
}
