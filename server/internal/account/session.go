package account

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"zeemplan/server/internal/apperror"
	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/database"
	"zeemplan/server/internal/model"
)

const (
	accessTokenLifetime = 15 * time.Minute
	// sessionIdleTimeout is how long a refresh token survives without being used.
	sessionIdleTimeout = 90 * 24 * time.Hour
)

// Login verifies the credentials and starts a session.
func (s *Service) Login(ctx context.Context, input contract.LoginInput) (contract.TokenPair, error) {
	user, err := findUserByEmail(s.db.WithContext(ctx), input.Email)
	switch {
	case database.IsNotFound(err):
		return contract.TokenPair{}, apperror.Unauthorized("unknown_account", "no account has this e-mail address")
	case err != nil:
		return contract.TokenPair{}, err
	case user.PasswordHash == nil && user.Active:
		return contract.TokenPair{}, apperror.Unauthorized("invitation_pending", "invitation is not accepted")
	case !verifyPassword(user.PasswordHash, input.Password):
		return contract.TokenPair{}, apperror.Unauthorized("bad_credentials", "password does not match")
	case !user.Active:
		return contract.TokenPair{}, apperror.Unauthorized("account_deactivated", "account is deactivated")
	case user.EmailConfirmedAt == nil:
		return contract.TokenPair{}, apperror.Unauthorized("email_not_confirmed", "e-mail address is not confirmed")
	}
	return s.StartSession(ctx, user)
}

// StartSession issues tokens for a user whose identity the caller has verified.
func (s *Service) StartSession(ctx context.Context, user model.User) (contract.TokenPair, error) {
	refreshToken := rand.Text()
	session := model.Session{
		ID:               database.NewID(),
		CompanyID:        user.CompanyID,
		UserID:           user.ID,
		RefreshTokenHash: hashToken(refreshToken),
		LastUsedAt:       s.clock.Now(),
	}
	if err := s.db.WithContext(ctx).Create(&session).Error; err != nil {
		return contract.TokenPair{}, err
	}
	return s.issueTokens(session.ID, refreshToken)
}

// RefreshSession issues a new access token. The refresh token does not rotate, so a client whose
// response was lost can repeat the call.
func (s *Service) RefreshSession(ctx context.Context, refreshToken string) (contract.TokenPair, error) {
	var session model.Session
	now := s.clock.Now()
	result := s.db.WithContext(ctx).Model(&session).Clauses(clause.Returning{}).
		Where("refresh_token_hash = ? AND last_used_at > ?", hashToken(refreshToken), now.Add(-sessionIdleTimeout)).
		Where("EXISTS (SELECT FROM users WHERE users.id = sessions.user_id AND users.active)").
		Update("last_used_at", now)
	if result.Error != nil {
		return contract.TokenPair{}, result.Error
	}
	if result.RowsAffected == 0 {
		return contract.TokenPair{}, apperror.Unauthorized("invalid_refresh_token", "refresh token is unknown, expired or revoked")
	}
	return s.issueTokens(session.ID, refreshToken)
}

// Logout revokes the actor's session.
func (s *Service) Logout(ctx context.Context, actor model.Actor) error {
	return s.db.WithContext(ctx).Delete(&model.Session{ID: actor.SessionID}).Error
}

// Authenticate verifies an access token and that its session and user are still valid.
func (s *Service) Authenticate(ctx context.Context, accessToken string) (model.Actor, error) {
	var claims jwt.RegisteredClaims
	_, err := jwt.ParseWithClaims(accessToken, &claims, func(*jwt.Token) (any, error) { return s.tokenSecret, nil },
		jwt.WithExpirationRequired(), jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}), jwt.WithTimeFunc(s.clock.Now))
	if err != nil {
		return model.Actor{}, apperror.Unauthorized("invalid_token", "access token is malformed or expired")
	}
	var actor model.Actor
	err = s.db.WithContext(ctx).Table("sessions").
		Select("sessions.id AS session_id, users.id AS user_id, users.company_id, users.role, companies.country").
		Joins("JOIN users ON users.id = sessions.user_id AND users.active").
		Joins("JOIN companies ON companies.id = users.company_id").
		Where("sessions.id = ?", claims.ID).Take(&actor).Error
	if database.IsNotFound(err) {
		return model.Actor{}, apperror.Unauthorized("invalid_token", "session is revoked")
	}
	return actor, err
}

func (s *Service) issueTokens(sessionID uuid.UUID, refreshToken string) (contract.TokenPair, error) {
	claims := jwt.RegisteredClaims{ID: sessionID.String(), ExpiresAt: jwt.NewNumericDate(s.clock.Now().Add(accessTokenLifetime))}
	accessToken, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.tokenSecret)
	return contract.TokenPair{AccessToken: accessToken, RefreshToken: refreshToken}, err
}

// revokeAccess deletes a user's e-mailed links and every session but keptSessionID, which may be uuid.Nil.
func revokeAccess(tx *gorm.DB, userID, keptSessionID uuid.UUID) error {
	if err := tx.Where("user_id = ?", userID).Delete(&accountToken{}).Error; err != nil {
		return err
	}
	return tx.Where("user_id = ? AND id <> ?", userID, keptSessionID).Delete(&model.Session{}).Error
}

func hashToken(token string) []byte {
	hash := sha256.Sum256([]byte(token))
	return hash[:]
}
