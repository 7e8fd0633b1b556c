package sms

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"net/url"

	"zeemplan/server/internal/config"
)

// gatewaySender posts {"to", "body"} as JSON to the operator's gateway. Any 2xx status is success.
type gatewaySender struct {
	url    string
	token  string
	client *http.Client
}

// NewSender returns the sender for the configured gateway, or nil when none is configured.
func NewSender(settings config.Messages) (SmsSender, error) {
	if settings.SMSGatewayURL == "" {
		return nil, nil
	}
	address, err := url.Parse(settings.SMSGatewayURL)
	if err != nil || address.Host == "" || (address.Scheme != "https" && address.Scheme != "http") {
		return nil, errors.New("SMS_GATEWAY_URL must be an absolute http or https URL")
	}
	// Following a redirect would turn the POST into a GET, whose 200 would count as sent.
	client := &http.Client{CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse }}
	return gatewaySender{url: settings.SMSGatewayURL, token: settings.SMSGatewayToken, client: client}, nil
}

// Send implements SmsSender. Admins read its errors, so they omit the gateway's address.
func (s gatewaySender) Send(ctx context.Context, to, body string) error {
	payload, err := json.Marshal(map[string]string{"to": to, "body": body})
	if err != nil {
		return err
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, s.url, bytes.NewReader(payload))
	if err != nil {
		return err
	}
	request.Header.Set("Content-Type", "application/json")
	if s.token != "" {
		request.Header.Set("Authorization", "Bearer "+s.token)
	}
	response, err := s.client.Do(request)
	if err != nil {
		return errors.New("SMS gateway did not answer")
	}
	defer func() { _ = response.Body.Close() }()
	if response.StatusCode >= http.StatusMultipleChoices {
		return fmt.Errorf("SMS gateway answered with status %d", response.StatusCode)
	}
	return nil
}
