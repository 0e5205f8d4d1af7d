package quiz

import (
	"context"

	"otklik/server/internal/accounts"
	"otklik/server/internal/openapi"
)

// QuizHandler implements the API operations of this package.
type QuizHandler struct {
	service *Service
}

// NewHandler returns the API handler of service.
func NewHandler(service *Service) *QuizHandler {
	return &QuizHandler{service: service}
}

// ListQuizSets implements GET /quiz/sets.
func (h *QuizHandler) ListQuizSets(
	ctx context.Context, _ openapi.ListQuizSetsRequestObject,
) (openapi.ListQuizSetsResponseObject, error) {
	userID, _ := accounts.FindUserID(ctx)
	summaries, err := h.service.listPublishedSets(ctx, userID)
	if err != nil {
		return nil, err
	}
	return openapi.ListQuizSets200JSONResponse{Items: summaries}, nil
}

// GetQuizSet implements GET /quiz/sets/{id}.
func (h *QuizHandler) GetQuizSet(
	ctx context.Context, request openapi.GetQuizSetRequestObject,
) (openapi.GetQuizSetResponseObject, error) {
	set, err := h.service.getPublishedSet(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	response := openapi.GetQuizSet200JSONResponse{ID: set.ID, Title: set.Title, Description: set.Description}
	for index, question := range set.Questions {
		response.Questions = append(response.Questions, openapi.QuizQuestion{
			ID: set.deriveQuestionID(index), SetID: set.ID, Text: question.Text, Options: question.Options,
		})
	}
	return response, nil
}

// SubmitQuizResult implements POST /quiz/results.
func (h *QuizHandler) SubmitQuizResult(
	ctx context.Context, request openapi.SubmitQuizResultRequestObject,
) (openapi.SubmitQuizResultResponseObject, error) {
	userID, _ := accounts.FindUserID(ctx)
	result, err := h.service.SubmitAttempt(ctx, userID, *request.Body)
	if err != nil {
		return nil, err
	}
	return openapi.SubmitQuizResult200JSONResponse(result), nil
}

// GetLeaderboard implements GET /quiz/leaderboard.
func (h *QuizHandler) GetLeaderboard(
	ctx context.Context, _ openapi.GetLeaderboardRequestObject,
) (openapi.GetLeaderboardResponseObject, error) {
	userID, _ := accounts.FindUserID(ctx)
	leaderboard, err := h.service.getLeaderboard(ctx, userID)
	if err != nil {
		return nil, err
	}
	return openapi.GetLeaderboard200JSONResponse(leaderboard), nil
}
