// Package config reads the server's settings from the environment.
package config

import (
	"fmt"

	"github.com/caarlos0/env/v11"
)

const minTokenSecretLength = 32

// Config holds every setting. No secret has a default.
type Config struct {
	Port        int    `env:"PORT" envDefault:"8080"`
	DatabaseURL string `env:"DATABASE_URL,notEmpty"`
	// PublicURL is the address at which users reach the server, without a trailing slash.
	PublicURL   string `env:"PUBLIC_URL,notEmpty"`
	TokenSecret string `env:"TOKEN_SECRET,notEmpty"`
	SMTP        SMTP   `envPrefix:"SMTP_"`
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
	if len(config.TokenSecret) < minTokenSecretLength {
		return Config{}, fmt.Errorf("TOKEN_SECRET must have at least %d characters, got %d", minTokenSecretLength, len(config.TokenSecret))
	}
	return config, nil
}
