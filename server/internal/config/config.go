// Package config reads the server's settings from the environment.
package config

import (
	"errors"
	"fmt"
	"net/mail"
	"net/netip"
	"net/url"
	"slices"
	"strings"

	"github.com/caarlos0/env/v11"
)

const (
	minTokenSecretLength      = 32
	minDistinctCharacterCount = 10
)

// Config holds every setting. No secret has a default.
type Config struct {
	Port        int `env:"PORT" envDefault:"8080"`
	Messages    Messages
	DatabaseURL string `env:"DATABASE_URL,notEmpty"`
	// PublicURL is the address at which users reach the server, without a trailing slash.
	PublicURL   string `env:"PUBLIC_URL,notEmpty"`
	TokenSecret string `env:"TOKEN_SECRET,notEmpty"`
	// SupportEmail receives the files with which admins ask for help. Without it, the app offers none.
	SupportEmail string `env:"SUPPORT_EMAIL"`
	// WebDirectory holds the built desktop app. Without it, /app/ is not served.
	WebDirectory string `env:"WEB_DIRECTORY"`
	SMTP         SMTP   `envPrefix:"SMTP_"`
	RateLimit    RateLimit
}

// RateLimit holds the sign-in, sign-up and reset attempts allowed per 15 minutes.
type RateLimit struct {
	PerAccount int `env:"RATE_LIMIT_PER_ACCOUNT" envDefault:"10"`
	PerAddress int `env:"RATE_LIMIT_PER_ADDRESS" envDefault:"60"`
	// TrustedProxies are the CIDR ranges whose X-Forwarded-For header names the client address.
	TrustedProxies []netip.Prefix `env:"TRUSTED_PROXIES"`
}

// Messages holds the settings of the SMS gateway and the sending limits per company.
type Messages struct {
	// SMSGatewayURL is empty when SMS is not set up.
	SMSGatewayURL   string `env:"SMS_GATEWAY_URL"`
	SMSGatewayToken string `env:"SMS_GATEWAY_TOKEN"`
	DailyEmailLimit int    `env:"DAILY_EMAIL_LIMIT" envDefault:"5000"`
	DailySMSLimit   int    `env:"DAILY_SMS_LIMIT" envDefault:"1000"`
}

// SMTP holds the settings of the outgoing mail server.
type SMTP struct {
	Host     string `env:"HOST,notEmpty"`
	Port     int    `env:"PORT" envDefault:"587"`
	Username string `env:"USERNAME"`
	Password string `env:"PASSWORD"`
	// Security is starttls, tls or none.
	Security string `env:"SECURITY" envDefault:"starttls"`
	From     string `env:"FROM,notEmpty"`
}

// Load reads and checks the settings. Its error names each offending variable.
func Load() (Config, error) {
	config, err := env.ParseAs[Config]()
	if err != nil {
		return Config{}, err
	}
	config.PublicURL = strings.TrimRight(config.PublicURL, "/")
	return config, errors.Join(checkTokenSecret(config.TokenSecret), checkPublicURL(config.PublicURL), checkSender(config.SMTP.From))
}

func checkTokenSecret(secret string) error {
	distinctCount := len(slices.Compact(slices.Sorted(slices.Values([]byte(secret)))))
	if len(secret) < minTokenSecretLength || distinctCount < minDistinctCharacterCount {
		return fmt.Errorf("TOKEN_SECRET must have at least %d characters, %d of them distinct; generate one with: openssl rand -base64 32",
			minTokenSecretLength, minDistinctCharacterCount)
	}
	return nil
}

func checkPublicURL(publicURL string) error {
	address, err := url.Parse(publicURL)
	if err != nil || (address.Scheme != "https" && address.Scheme != "http") || address.Host == "" || address.Path != "" {
		return fmt.Errorf("PUBLIC_URL must be an origin such as https://app.example.com, got %q", publicURL)
	}
	return nil
}

func checkSender(from string) error {
	if address, err := mail.ParseAddress(from); err != nil || address.Address != from {
		return fmt.Errorf("SMTP_FROM must be a bare e-mail address, got %q", from)
	}
	return nil
}
